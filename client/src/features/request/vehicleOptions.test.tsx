import { ApiError, type ErrorCode, type RideRequest } from '@sameway/contracts';
import { buildRide } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { REQUEST_ROUTES, SAVED_GYM } from '@sameway/dev-app/src/testing/requestFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '../../ports/Transport';

const renderOptions = async (options: Parameters<typeof renderApp>[0] = {}) => {
  const app = await renderApp({ ...options, routes: { ...REQUEST_ROUTES, ...options.routes } });
  await screen.findByText('18 Linden Avenue');
  await pressButton(SAVED_GYM.name);
  const listRideRequests = () =>
    (app.server.listRequests('requestRide') as { body: RideRequest }[]).map(({ body }) => body);
  return { ...app, listRideRequests };
};

const failOnce = (error: Error) => jest.fn().mockRejectedValueOnce(error).mockResolvedValue(buildRide());
const refuseWith = (code: ErrorCode) => () => Promise.reject(new ApiError(code, code));

const requestRide = async (label = 'Request Economy') => {
  await pressButton(label);
  await screen.findByText('Finding your driver');
};

test('labels the ride with the address, not the saved name', async () => {
  const { listRideRequests } = await renderOptions();

  await requestRide();

  expect(listRideRequests()[0]?.dropoff).toEqual(SAVED_GYM.address);
});

test('plays a haptic on Request', async () => {
  const { runtime } = await renderOptions();

  await requestRide();

  expect(runtime.services.device.playHaptic).toHaveBeenCalledWith('impact');
});

test('asks for push permission on Request', async () => {
  const { runtime } = await renderOptions({ deviceState: { pushPermission: 'undetermined' } });

  await requestRide();

  expect(await runtime.push.getPermission()).toBe('granted');
});

test('requests a class that has no drivers nearby', async () => {
  const { listRideRequests } = await renderOptions();
  fireEvent.press(await screen.findByRole('radio', { name: /^XL/ }));

  await requestRide('Request XL');

  expect(listRideRequests()).toMatchObject([{ class: 'xl', acceptedFareHigh: 24 }]);
});

test('sends the note for the driver', async () => {
  const { listRideRequests } = await renderOptions();
  await pressButton('Note for driver');
  fireEvent.changeText(screen.getByLabelText('Help your driver find you'), ' Blue door ');
  await pressButton('Save note');
  await screen.findByText('Note added');

  await requestRide();

  expect(listRideRequests()).toMatchObject([{ pickupNote: 'Blue door' }]);
});

test('repeats the clientId when retrying after a timeout', async () => {
  const { listRideRequests } = await renderOptions({
    routes: { requestRide: failOnce(new ConnectionError('timeout', 'requestRide')) },
  });
  await pressButton('Request Economy');
  await screen.findByText(/taking too long/);

  await requestRide();

  const [firstRequest, secondRequest] = listRideRequests();
  expect(secondRequest?.clientId).toEqual(expect.any(String));
  expect(secondRequest?.clientId).toBe(firstRequest?.clientId);
});

test('requests at a higher fare only after asking again', async () => {
  const { listRideRequests } = await renderOptions({
    routes: { requestRide: failOnce(new ApiError('fare_changed', 'fare_changed', { fareHigh: 17 })) },
  });
  await pressButton('Request Economy');
  await screen.findByText(/up to €17.00/);

  await requestRide('Request at new fare');

  expect(listRideRequests().map(({ acceptedFareHigh }) => acceptedFareHigh)).toEqual([14, 17]);
});

test('disables Request when the connection is lost after the quote', async () => {
  const { runtime } = await renderOptions();
  await screen.findByRole('button', { name: 'Request Economy', disabled: false });

  act(() => runtime.setHasNetwork(false));

  expect(screen.getByRole('button', { name: 'Request Economy' })).toBeDisabled();
});

test.each([
  ['outside_service_area', 'Service not available in this area', 'Change pickup'],
  ['dropoff_too_far', /too far/, 'Change drop-off'],
  ['dropoff_too_close', /too close/, 'Change drop-off'],
  ['no_route', /can’t find a road/, 'Change drop-off'],
] as const)('explains %s and leads to the address search', async (code, message, actionLabel) => {
  const { getPath } = await renderOptions({ routes: { createQuote: refuseWith(code) } });
  await screen.findByText(message);

  await pressButton(actionLabel);

  await waitFor(() => expect(getPath()).toBe('/address-search'));
});
