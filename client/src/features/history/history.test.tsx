import { CHAT_RETENTION_MS, type Page, type Ride } from '@sameway/contracts';
import { buildPayment, buildRide, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { toPage } from '@sameway/dev-app/src/testing/requestFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ConnectionError } from '../../ports/Transport';

const COMPLETED_RIDE = buildRide({ status: 'completed' });

const OLDER_RIDE = { ...COMPLETED_RIDE, id: 'older', dropoff: { lat: 0, lng: 0, label: 'Foundry Park' } };

const openWithRide = (ride: Ride, path: string) =>
  renderApp({
    path,
    user: ride.viewerRole === 'driver' ? DRIVER : RIDER,
    routes: { listRides: () => ({ items: [ride], nextCursor: null }), getRide: () => ride },
  });
const openHistory = (ride: Ride) => openWithRide(ride, '/history');
const openDetail = (ride: Ride) => openWithRide(ride, `/ride/${ride.id}/detail`);

const openPagedHistory = (getNextPage: () => Page<Ride>) =>
  renderApp({
    path: '/history',
    routes: {
      listRides: ({ query }) =>
        query.cursor === 'next' ? getNextPage() : { items: [COMPLETED_RIDE], nextCursor: 'next' },
    },
  });

const failWithTimeout = (): never => {
  throw new ConnectionError('timeout', 'listRides');
};

const pullToRefresh = async () => {
  await screen.findByText('Central Station');
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
};

test('appends the next page', async () => {
  await openPagedHistory(() => toPage([OLDER_RIDE]));

  expect(await screen.findByText('Foundry Park')).toBeOnTheScreen();
  expect(screen.getByText('Central Station')).toBeOnTheScreen();
});

test('keeps the loaded rides when the next page fails', async () => {
  await openPagedHistory(failWithTimeout);

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByText('Central Station')).toBeOnTheScreen();
});

test('Retry loads a next page that failed', async () => {
  await openPagedHistory(jest.fn(() => toPage([OLDER_RIDE])).mockImplementationOnce(failWithTimeout));

  await pressButton('Retry');

  expect(await screen.findByText('Foundry Park')).toBeOnTheScreen();
});

test('pull to refresh lists a ride that was added', async () => {
  const { server } = await openHistory(COMPLETED_RIDE);
  server.routes.listRides = () => toPage([COMPLETED_RIDE, OLDER_RIDE]);

  await pullToRefresh();

  expect(await screen.findByText('Foundry Park')).toBeOnTheScreen();
});

test('a failed pull to refresh stops the spinner and shows the cause', async () => {
  const { server } = await openHistory(COMPLETED_RIDE);
  server.routes.listRides = failWithTimeout;

  await pullToRefresh();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('Retry loads the rides after a failure', async () => {
  const { server } = await renderApp({ path: '/history' });
  await screen.findByText('That didn’t load');
  server.routes.listRides = () => ({ items: [COMPLETED_RIDE], nextCursor: null });

  await pressButton('Retry');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

test('an active ride opens its live screen', async () => {
  const ride = buildRide({ status: 'accepted' });
  const { getPath } = await openHistory(ride);

  await pressButton(/In progress/);

  await waitFor(() => expect(getPath()).toBe(`/ride/${ride.id}`));
});

test('"Rate ride" opens the rating', async () => {
  await openHistory(COMPLETED_RIDE);

  fireEvent.press(await screen.findByText('Rate ride'));

  expect(await screen.findByText('How was your ride with Daniel?')).toBeOnTheScreen();
});

test('a ride that the driver cancelled is not a button', async () => {
  await openHistory(buildRide({ status: 'cancelled', viewerRole: 'driver', cancelledBy: 'driver' }));

  expect(await screen.findByText('By you')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Cancelled/ })).toBeNull();
});

test('"Share receipt" shares the total', async () => {
  const { runtime } = await openDetail(COMPLETED_RIDE);

  await pressButton('Share receipt');

  expect(runtime.services.device.shareText).toHaveBeenCalledWith(expect.stringContaining('Total: €12.40'));
});

test('"Ride again" opens Vehicle Options', async () => {
  const { getPath } = await openDetail(COMPLETED_RIDE);

  await pressButton('Ride again');

  await waitFor(() => expect(getPath()).toBe('/options'));
});

test('Ride Detail offers no chat once it has expired', async () => {
  await openDetail({
    ...COMPLETED_RIDE,
    endedAt: new Date(Date.now() - CHAT_RETENTION_MS - 60_000).toISOString(),
  });

  await screen.findByText('Share receipt');

  expect(screen.queryByText('View chat')).toBeNull();
});

test('a driver confirms a disputed fare from Ride Detail', async () => {
  const ride = buildRide({
    status: 'completed',
    viewerRole: 'driver',
    payment: buildPayment({ status: 'disputed' }),
  });
  const { server } = await openDetail(ride);
  const payment = buildPayment({ status: 'paid' });
  server.routes.confirmPayment = () => ({ ...ride, version: ride.version + 1, payment });

  await pressButton('Cash received');

  expect(await screen.findByText('You confirmed the payment.')).toBeOnTheScreen();
});

test('Ride Detail says when the ride does not exist', async () => {
  await renderApp({ path: `/ride/${COMPLETED_RIDE.id}/detail` });

  expect(await screen.findByText('Ride not found')).toBeOnTheScreen();
});
