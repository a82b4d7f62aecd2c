import { ApiError, type ShareLink, type TrustedContact } from '@sameway/contracts';
import { buildRide } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const ride = buildRide({ status: 'in_progress' });
const CONTACTS: TrustedContact[] = ['Elin', 'Sam', 'Noor', 'Tomas', 'Ingrid'].map((name, index) => ({
  id: `contact-${name}`,
  name,
  phone: `+4670174066${index}`,
}));

const buildLink = (contactId: string | null = null): ShareLink => ({
  token: contactId ?? 'general',
  url: `https://sameway.invalid/share/${contactId ?? 'general'}`,
  rideId: ride.id,
  contactId,
  createdAt: ride.requestedAt,
});

const renderSharing = async (initialLinks: ShareLink[] = []) => {
  let links = initialLinks;
  const app = await renderApp({
    state: { activeRide: ride },
    routes: {
      listTrustedContacts: () => ({ items: CONTACTS, nextCursor: null }),
      listShareLinks: () => ({ items: links, nextCursor: null }),
      createShareLink: ({ body }) => {
        const link = buildLink(body.contactId);
        links = [...links, link];
        return link;
      },
      revokeShareLink: ({ params }) => void (links = links.filter(({ token }) => token !== params.token)),
      revokeAllShareLinks: () => void (links = []),
    },
  });
  await pressButton(/^Shar(e|ing) trip/);
  return { ...app, deviceService: app.runtime.services.device };
};

test('hands a new link to the share sheet', async () => {
  const { deviceService } = await renderSharing();

  await pressButton('Share link');

  await waitFor(() =>
    expect(deviceService.shareText).toHaveBeenCalledWith(expect.stringContaining(buildLink().url)),
  );
});

test('copies the link alone', async () => {
  const { deviceService } = await renderSharing();

  await pressButton('Copy');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(deviceService.copyText).toHaveBeenCalledWith(buildLink().url);
});

test('opens the SMS composer with the contact’s own link', async () => {
  const { deviceService } = await renderSharing();

  await pressButton(/^Elin/);

  const body = encodeURIComponent(`Follow my Sameway ride live: ${buildLink('contact-Elin').url}`);
  await waitFor(() => expect(deviceService.openUrl).toHaveBeenCalledWith(`sms:+46701740660&body=${body}`));
});

test('shows on the ride that the trip is being shared', async () => {
  await renderSharing();
  await pressButton('Share link');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Sharing trip, 1 active link' })).toBeOnTheScreen();
});

test('stops one link and keeps the other', async () => {
  await renderSharing([buildLink(), buildLink('contact-Elin')]);

  await pressButton('Stop sharing: Elin');

  expect(await screen.findByText('Active links · 1 of 5')).toBeOnTheScreen();
  expect(screen.getByText('Anyone with the link')).toBeOnTheScreen();
});

test('stops every link after a confirmation', async () => {
  await renderSharing([buildLink(), buildLink('contact-Elin')]);

  await pressButton('Stop all sharing');
  await pressButton('Stop all');

  await waitFor(() => expect(screen.queryByText(/^Active links/)).not.toBeOnTheScreen());
});

test('keeps a link listed when stopping it fails', async () => {
  const { server } = await renderSharing([buildLink()]);
  server.routes.revokeShareLink = () => Promise.reject(new ApiError('internal_error', 'the query failed'));

  await pressButton('Stop sharing: Anyone with the link');

  expect(await screen.findByText('Couldn’t stop sharing')).toBeOnTheScreen();
  expect(screen.getByText('Anyone with the link')).toBeOnTheScreen();
});

test('allows no sixth link', async () => {
  await renderSharing(CONTACTS.map(({ id }) => buildLink(id)));

  expect(await screen.findByText(/Stop one to share another\.$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share link' })).toBeDisabled();
});
