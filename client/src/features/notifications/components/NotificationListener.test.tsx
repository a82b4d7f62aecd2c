import type { PushPayload } from '@sameway/contracts';
import { setAppState } from '@sameway/dev-app/src/testing/appState';
import { buildOffer, buildRide, DRIVER } from '@sameway/dev-app/src/testing/fixtures';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { PushService } from '../../../ports/PushService';
import { goHome, openRideChat } from '../../navigation/navigationActions';

const RIDE = buildRide({ status: 'accepted' });
const CHAT_PUSH: PushPayload = {
  id: 'push-1',
  kind: 'chat',
  rideId: RIDE.id,
  title: 'Daniel',
  body: 'At gate 2',
};

const renderRide = () => renderApp({ state: { activeRide: RIDE } });

const launchFromNotification = (payload: PushPayload) => {
  const push: PushService = {
    getPermission: async () => 'granted',
    register: async () => 'granted',
    onMessage: () => jest.fn(),
    dismiss: jest.fn(),
    onOpen: (listener) => {
      listener(payload);
      return jest.fn();
    },
  };
  return renderApp({ state: { activeRide: RIDE }, services: { createPushService: () => push } });
};

test('opens the chat from the toast of a message that arrives on another screen', async () => {
  const { server, getPath } = await renderRide();
  act(goHome);

  act(() => server.sendEvent('push:message', CHAT_PUSH));
  fireEvent.press(screen.getByRole('button', { name: 'Reply' }));

  expect(getPath()).toBe(`/ride/${RIDE.id}/chat`);
});

test('shows no toast on the ride’s screen', async () => {
  const { server } = await renderRide();

  act(() => server.sendEvent('push:message', CHAT_PUSH));

  expect(screen.queryByText(CHAT_PUSH.body)).toBeNull();
});

test('shows a toast on Share trip, which has no message preview', async () => {
  const { server } = await renderRide();
  await act(async () => router.push(`/ride/${RIDE.id}/share`));

  act(() => server.sendEvent('push:message', CHAT_PUSH));

  expect(screen.getByText(CHAT_PUSH.body)).toBeOnTheScreen();
});

test('shows no toast in the background', async () => {
  const { server } = await renderRide();
  act(goHome);
  act(() => setAppState('background'));

  act(() => server.sendEvent('push:message', CHAT_PUSH));

  expect(screen.queryByText(CHAT_PUSH.body)).toBeNull();
});

test('opens the ride when its status notification is tapped', async () => {
  const { device, getPath } = await renderRide();
  act(goHome);

  act(() => device.pushOpenListeners.forEach((listener) => listener({ ...CHAT_PUSH, kind: 'ride_status' })));

  expect(getPath()).toBe(`/ride/${RIDE.id}`);
});

test('stacks Home, the ride and the chat when a chat notification launches the app', async () => {
  const { getPath } = await launchFromNotification(CHAT_PUSH);

  const paths = [getPath()];
  while (router.canGoBack()) {
    act(() => router.back());
    paths.push(getPath());
  }

  expect(paths).toEqual([`/ride/${RIDE.id}/chat`, `/ride/${RIDE.id}`, '/']);
});

describe('the tray', () => {
  const renderWithNotification = async () => {
    const app = await renderRide();
    act(goHome);
    act(() => setAppState('background'));
    act(() => app.server.sendEvent('push:message', CHAT_PUSH));
    await act(async () => setAppState('active'));
    return app;
  };

  test('keeps a message while the app shows another screen', async () => {
    const { device } = await renderWithNotification();

    expect(device.outputs.notifications).toEqual([CHAT_PUSH]);
  });

  test('drops a message once its chat is open', async () => {
    const { device } = await renderWithNotification();

    await act(async () => openRideChat(RIDE.id));

    expect(device.outputs.notifications).toEqual([]);
  });

  test('drops a status when the app resumes on its ride', async () => {
    const { server, device } = await renderRide();
    act(() => setAppState('background'));
    act(() => server.sendEvent('push:message', { ...CHAT_PUSH, kind: 'ride_status' }));

    await act(async () => setAppState('active'));

    expect(device.outputs.notifications).toEqual([]);
  });

  test('drops an offer that ended without an event', async () => {
    const { server, device, runtime } = await renderApp({ user: DRIVER });
    act(() => setAppState('background'));
    act(() => server.sendEvent('offer:new', buildOffer()));
    act(() => server.sendEvent('push:message', { ...CHAT_PUSH, kind: 'offer' }));

    await act(() => runtime.rides.resynchronize());

    expect(device.outputs.notifications).toEqual([]);
  });

  test('drops everything on sign-out', async () => {
    const { device, runtime } = await renderWithNotification();

    await act(() => runtime.session.signOut());

    expect(device.outputs.notifications).toEqual([]);
  });
});
