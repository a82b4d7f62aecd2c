import { ApiError, type Ride } from '@sameway/contracts';
import { createDeferred } from '@sameway/dev-app/src/testing/asyncControl';
import { buildRide } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { REQUEST_ROUTES } from '@sameway/dev-app/src/testing/requestFixtures';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

const NEW_RIDE_ID = '00000000-0000-4000-8000-000000000201';

const renderSearch = async (overrides: Partial<Ride> = {}) => {
  const app = await renderApp({ routes: REQUEST_ROUTES, state: { activeRide: buildRide(overrides) } });
  await screen.findByText(/^Expected wait/);
  const sendRide = (ride: Partial<Ride>) => act(async () => app.server.sendRide(buildRide(ride)));
  return { ...app, sendRide };
};

test('shows the expected wait', async () => {
  await renderSearch();

  expect(screen.getByText('Expected wait: about 4 min')).toBeOnTheScreen();
});

test('names a replacement search', async () => {
  await renderSearch({ isReplacementSearch: true });

  expect(screen.getByText('Finding another driver')).toBeOnTheScreen();
});

test('returns to Home after cancelling', async () => {
  const { server, getPath } = await renderSearch();
  server.routes.cancelRide = () => server.setRide(buildRide({ status: 'cancelled' }));

  await pressButton('Cancel request');
  await pressButton('Yes, cancel');

  await waitFor(() => expect(getPath()).toBe('/'));
});

test('stays on the screen that the rider opened during a slow cancellation', async () => {
  const { server, getPath } = await renderSearch();
  const response = createDeferred<undefined>();
  server.routes.cancelRide = () => response.promise;
  await pressButton('Cancel request');
  await pressButton('Yes, cancel');
  await act(async () => router.dismissTo('/settings'));

  await act(async () => response.resolve(undefined));

  await screen.findByText(/^Request cancelled/);
  expect(getPath()).toBe('/settings');
});

test('withdraws the cancellation question when a driver accepts', async () => {
  const { sendRide } = await renderSearch();
  await pressButton('Cancel request');
  await screen.findByText('Cancel your request?');

  await sendRide({ status: 'accepted' });

  await screen.findByText('Daniel is on the way');
  await waitFor(() => expect(screen.queryByText('Cancel your request?')).not.toBeOnTheScreen());
});

test('shows the driver instead of accepting a fee that the rider has not seen', async () => {
  const { server } = await renderSearch();
  server.setRide(buildRide({ status: 'accepted' }));
  server.routes.cancelRide = () =>
    Promise.reject(new ApiError('cancellation_fee_changed', 'fee', { fee: 5 }));

  await pressButton('Cancel request');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Daniel is on the way')).toBeOnTheScreen();
  expect(server.listRequests('cancelRide')).toMatchObject([{ body: { acceptedFee: 0 } }]);
});

test('retries an expired request on the same route', async () => {
  const { server, sendRide, getPath } = await renderSearch();
  server.routes.requestRide = () => buildRide({ id: NEW_RIDE_ID });
  await sendRide({ status: 'expired', pickupNote: 'Blue door' });

  await pressButton('Retry');

  await waitFor(() => expect(getPath()).toBe(`/ride/${NEW_RIDE_ID}`));
  const { pickup, dropoff } = buildRide();
  expect(server.listRequests('requestRide')).toMatchObject([
    { body: { pickup, dropoff, class: 'economy', pickupNote: 'Blue door' } },
  ]);
});

test('keeps the route when changing class after expiry', async () => {
  const { sendRide } = await renderSearch();
  await sendRide({ status: 'expired' });

  await pressButton('Change car type');

  expect(await screen.findByRole('radio', { name: /^XL/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Drop-off: Central Station' })).toBeOnTheScreen();
});
