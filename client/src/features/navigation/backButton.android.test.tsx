import { buildOffer, buildRide, DRIVER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { REQUEST_ROUTES } from '@sameway/dev-app/src/testing/requestFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

const activeRide = buildRide({ status: 'accepted' });

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
// While a Modal is open, Android sends the back button to it instead.
const pressBackInModal = () => act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

test('leads from the ride to Home', async () => {
  const app = await renderApp({ state: { activeRide } });

  await pressBack();

  expect(app.getPath()).toBe('/');
});

test('closes a sheet', async () => {
  await renderApp({ state: { activeRide } });
  await pressButton('Emergency');

  await pressBackInModal();

  await waitFor(() => expect(screen.queryByText('Call 112')).not.toBeOnTheScreen());
});

test('leaves an offer open', async () => {
  await renderApp({ user: DRIVER, state: { pendingOffer: buildOffer() } });
  await screen.findByText('Accept');

  await pressBackInModal();

  expect(screen.getByText('Accept')).toBeOnTheScreen();
});

test('asks before it discards a rating’s comment', async () => {
  await renderApp({ state: { completedRide: buildRide({ status: 'completed' }) } });
  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Smooth ride');

  await pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes the details of a car', async () => {
  await renderApp({ routes: REQUEST_ROUTES });
  await pressButton(/^Nearby car: Daniel/);

  await pressBack();

  expect(screen.queryByText('Driver nearby')).toBeNull();
});
