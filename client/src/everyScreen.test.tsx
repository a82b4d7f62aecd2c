import type { Ride } from '@sameway/contracts';
import { buildMessage, buildOffer, buildRide, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { REQUEST_ROUTES, toPage } from '@sameway/dev-app/src/testing/requestFixtures';
import { screen } from '@testing-library/react-native';

type LaunchOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const RIDE_PATH = `/ride/${buildRide().id}`;
const PHONE_QUERY = `?phone=${encodeURIComponent(RIDER.phone)}`;

const ROUTES: LaunchOptions['routes'] = {
  ...REQUEST_ROUTES,
  getEarnings: () => ({
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    today: '2027-01-06',
    totals: [],
    days: [],
  }),
  listMessages: () => toPage([buildMessage()]),
  listPayments: () => toPage([]),
  listRides: () => toPage([buildRide({ status: 'completed' })]),
  listShareLinks: () => toPage([]),
  listTrustedContacts: () => toPage([{ id: 'contact', name: 'Elin', phone: '+46701740660' }]),
};

const launchApp = (options: LaunchOptions) =>
  renderApp({ ...options, routes: { ...ROUTES, ...options.routes } });

const launchInRide = (status: Ride['status'], viewerRole: Ride['viewerRole']) => {
  const ride = buildRide({ status, viewerRole });
  return launchApp({
    user: viewerRole === 'driver' ? DRIVER : RIDER,
    state: status === 'completed' ? { completedRide: ride } : { activeRide: ride },
  });
};

test.each([
  ['/welcome', 'Sign in with phone'],
  ['/phone', 'Send code'],
  [`/code${PHONE_QUERY}`, 'Enter your code'],
])('renders %s for a signed-out user', async (path, expectedText) => {
  await launchApp({ user: null, path });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('renders onboarding', async () => {
  await launchApp({ user: { ...RIDER, role: null, displayName: null } });

  expect(await screen.findByText('How will you use Sameway?')).toBeOnTheScreen();
});

test('renders the explanation of the location permission', async () => {
  await launchApp({ deviceState: { locationPermission: 'undetermined' } });

  expect(await screen.findByText('Allow location')).toBeOnTheScreen();
});

test.each([
  ['/', '1 car nearby'],
  ['/address-search', 'Your route'],
  ['/history', 'Central Station'],
  ['/payment', 'No charges yet'],
  ['/settings', 'Safety and privacy'],
  ['/settings/about', 'Version 1.0.0'],
  ['/settings/delete-account', 'This can’t be undone'],
  ['/settings/phone', 'Change your number'],
  [`/settings/phone-code${PHONE_QUERY}`, 'Enter your code'],
  ['/settings/profile', 'Add a photo'],
  ['/settings/saved-addresses', '7 Quay Street'],
  ['/settings/trusted-contacts', 'Elin'],
  ['/no-such-page', 'Back to Sameway'],
])('renders %s for a rider', async (path, expectedText) => {
  await launchApp({ path });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['/choose-address', 'Work', 'Pick on map'],
  ['/pick-on-map', 'Pick on map', /^Confirm/],
  ['/options', 'Gym', 'Request Economy'],
])('renders %s after a press on %s', async (expectedPath, buttonName, expectedButtonName) => {
  const app = await launchApp({});
  await screen.findByText('18 Linden Avenue');

  await pressButton(buttonName);

  expect(app.getPath()).toBe(expectedPath);
  expect(await screen.findByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
});

test.each([
  ['/', 'Go online'],
  ['/earnings', 'Nothing earned yet'],
  ['/settings/vehicle', 'Green Toyota Yaris'],
])('renders %s for a driver', async (path, expectedText) => {
  await launchApp({ user: DRIVER, path });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('renders an offer', async () => {
  await launchApp({ user: DRIVER, state: { availability: { online: true }, pendingOffer: buildOffer() } });

  expect(await screen.findByText('Accept')).toBeOnTheScreen();
});

test.each([
  ['searching', 'rider', 'Finding your driver'],
  ['accepted', 'rider', 'Daniel is on the way'],
  ['arrived', 'rider', 'Daniel has arrived'],
  ['in_progress', 'rider', 'Heading to Central Station'],
  ['completed', 'rider', 'Pay your driver in cash'],
  ['accepted', 'driver', 'Pick up Maya'],
  ['arrived', 'driver', 'Waiting for Maya'],
  ['in_progress', 'driver', 'Drop off Maya'],
  ['completed', 'driver', 'Did Maya pay you?'],
] as const)('renders a ride in status %s for its %s', async (status, viewerRole, expectedText) => {
  await launchInRide(status, viewerRole);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Chat', 'Your phone number stays private'],
  ['Share trip', 'Let someone follow your ride'],
])('renders the %s screen of a ride', async (buttonName, expectedText) => {
  await launchInRide('accepted', 'rider');

  await pressButton(new RegExp(`^${buttonName}`));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('renders the details of an ended ride', async () => {
  await launchApp({
    path: `${RIDE_PATH}/detail`,
    routes: { getRide: () => buildRide({ status: 'completed' }) },
  });

  expect(await screen.findByText('View chat')).toBeOnTheScreen();
});
