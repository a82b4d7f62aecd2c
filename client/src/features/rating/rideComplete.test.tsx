import { ApiError, type Ride } from '@sameway/contracts';
import { buildOffer, buildPayment, buildRide, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const openCompletedRide = async (overrides: Partial<Ride> = {}) => {
  const ride = buildRide({ status: 'completed', ...overrides });
  const app = await renderApp({
    user: ride.viewerRole === 'driver' ? DRIVER : RIDER,
    state: { completedRide: ride },
    routes: { rateRide: () => ride, skipRating: () => undefined },
  });
  const waitForHome = () => waitFor(() => expect(app.getPath()).toBe('/'));
  return { ...app, ride, waitForHome };
};

const selectOption = async (role: 'radio' | 'checkbox', name: string) => {
  fireEvent.press(await screen.findByRole(role, { name }));
};

test('shows the payment as soon as the driver confirms it', async () => {
  const { server, ride } = await openCompletedRide();
  await screen.findByText('Pay your driver in cash');

  act(() =>
    server.sendRide({ ...ride, version: ride.version + 1, payment: buildPayment({ status: 'paid' }) }),
  );

  expect(await screen.findByText('Paid in cash')).toBeOnTheScreen();
});

test('omits a tag that no longer suits the score', async () => {
  const { server, waitForHome } = await openCompletedRide();
  await selectOption('radio', '5 stars');
  await selectOption('checkbox', 'Clean car');
  await selectOption('radio', '2 stars');
  await selectOption('checkbox', 'Late pickup');

  await pressButton('Submit rating');

  await waitForHome();
  expect(server.listRequests('rateRide')).toMatchObject([{ body: { stars: 2, tags: ['Late pickup'] } }]);
});

test('refuses a comment of 301 characters', async () => {
  await openCompletedRide();
  await selectOption('radio', '4 stars');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'a'.repeat(301));

  await pressButton('Submit rating');

  expect(await screen.findByText('Use at most 300 characters')).toBeOnTheScreen();
});

test('keeps the comment after a failed submission', async () => {
  const { server } = await openCompletedRide();
  server.routes.rateRide = () => Promise.reject(new ApiError('internal_error', 'rateRide failed'));
  await selectOption('radio', '4 stars');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Smooth ride');

  await pressButton('Submit rating');

  expect(await screen.findByText(/^Rating not sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Smooth ride');
});

test('treats already_rated as success', async () => {
  const { server } = await openCompletedRide();
  server.routes.rateRide = () => Promise.reject(new ApiError('already_rated', 'the ride is already rated'));
  await selectOption('radio', '4 stars');

  await pressButton('Submit rating');

  expect(await screen.findByText('Thanks for your rating')).toBeOnTheScreen();
});

test('Skip tells the server and opens Home', async () => {
  const { server, waitForHome } = await openCompletedRide();

  await pressButton('Skip');

  await waitForHome();
  expect(server.listRequests('skipRating')).toHaveLength(1);
});

test('Skip asks before it discards a comment', async () => {
  await openCompletedRide();
  await selectOption('radio', '4 stars');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Smooth ride');

  await pressButton('Skip');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a driver who disputes the payment goes on to the rating', async () => {
  const { server, ride } = await openCompletedRide({ viewerRole: 'driver' });
  const payment = buildPayment({ status: 'disputed' });
  server.routes.confirmPayment = () => ({ ...ride, version: ride.version + 1, payment });

  await pressButton('Not received');
  await pressButton('Report not paid');

  expect(await screen.findByText('How was your ride with Maya?')).toBeOnTheScreen();
  expect(server.listRequests('confirmPayment')).toMatchObject([{ body: { isPaymentReceived: false } }]);
});

test('an accepted offer opens the ride although a comment is unsent', async () => {
  const { server, runtime, getPath } = await openCompletedRide({
    viewerRole: 'driver',
    payment: buildPayment({ status: 'paid' }),
  });
  const nextRide = buildRide({ id: 'next', status: 'accepted', viewerRole: 'driver' });
  await selectOption('radio', '4 stars');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Friendly');
  act(() => runtime.rides.applyOffer(buildOffer({ rideId: nextRide.id })));
  await screen.findByRole('button', { name: 'Accept' });

  act(() => server.sendRide(nextRide));

  await waitFor(() => expect(getPath()).toBe('/ride/next'));
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('offers no stars once the rating window has closed', async () => {
  await openCompletedRide({ canRate: false });

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '4 stars' })).toBeNull();
});
