import { createDeferred } from '@sameway/dev-app/src/testing/asyncControl';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { buildGeocodingResult, REQUEST_ROUTES, toPage } from '@sameway/dev-app/src/testing/requestFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useTouchGuardStore } from '../../components/touchGuardStore';
import { useRideDraft } from './state/rideDraft';

const PRECISE_POSITION = { lat: 51.340412, lng: 12.370687 };

const renderHome = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ ...options, routes: { ...REQUEST_ROUTES, ...options.routes } });

const searchDropoff = async (text: string) => {
  await pressButton(/Where to/);
  fireEvent.changeText(await screen.findByLabelText('Drop-off'), text);
};

test('sends coarsened coordinates for nearby drivers', async () => {
  const { server } = await renderHome({ deviceState: { position: PRECISE_POSITION } });

  await screen.findByText('1 car nearby');

  expect(server.listRequests('listNearbyDrivers')[0]).toMatchObject({ query: { lat: 51.34, lng: 12.371 } });
});

test('sends coarsened coordinates for search ranking', async () => {
  const { server } = await renderHome({ deviceState: { position: PRECISE_POSITION } });

  await searchDropoff('centr');

  await screen.findByText('Central Station');
  expect(server.listRequests('searchAddresses')[0]).toMatchObject({ query: { lat: 51.34, lng: 12.371 } });
});

test('keeps newer results when an older search answers late', async () => {
  const slowResponse = createDeferred<string>();
  const { server } = await renderHome({
    routes: {
      searchAddresses: async ({ query: { query } }) =>
        toPage([buildGeocodingResult(query === 'ce' ? await slowResponse.promise : 'Central Station')]),
    },
  });
  await searchDropoff('ce');
  await waitFor(() => expect(server.listRequests('searchAddresses')).toHaveLength(1));
  fireEvent.changeText(screen.getByLabelText('Drop-off'), 'central');
  await screen.findByText('Central Station');

  await act(async () => slowResponse.resolve('Cedar Road'));

  expect(screen.getByText('Central Station')).toBeOnTheScreen();
  expect(screen.queryByText('Cedar Road')).toBeNull();
});

test('absorbs the second tap of a double tap on "Where to?"', async () => {
  await renderHome();
  const button = await screen.findByRole('button', { name: /Where to/ });
  act(() => useTouchGuardStore.setState({ isActive: false }));

  fireEvent.press(button);

  expect(screen.getByTestId('touch-guard')).toBeOnTheScreen();
});

test('shows the details of a tapped car', async () => {
  await renderHome();

  await pressButton(/^Nearby car: Daniel/);

  expect(screen.getByText('4.9 · 212 ratings')).toBeOnTheScreen();
});

test('asks for the pickup when the location is approximate', async () => {
  const { getPath } = await renderHome({ deviceState: { locationPermission: 'approximate' } });

  await pressButton('Gym');

  await waitFor(() => expect(getPath()).toBe('/address-search'));
  expect(screen.getByLabelText('Pickup')).toHaveDisplayValue('');
});

test('clears the draft on sign-out', async () => {
  const { runtime } = await renderHome();
  await pressButton('Gym');
  await screen.findByText('Choose a ride');

  await act(() => runtime.session.signOut());

  expect(useRideDraft.getState()).toEqual(useRideDraft.getInitialState());
});
