import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

const OFFLINE_MESSAGE = 'You’re offline. Reconnecting…';

test('shows the offline banner without a network', async () => {
  const { runtime } = await renderApp();

  await act(async () => runtime.setHasNetwork(false));

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('removes the offline banner when the network returns', async () => {
  const { runtime } = await renderApp();
  await act(async () => runtime.setHasNetwork(false));

  await act(async () => runtime.setHasNetwork(true));

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('shows a reconnecting banner while the realtime connection is down', async () => {
  const { server } = await renderApp();

  await act(async () => server.setIsReachable(false));

  expect(screen.getByText(/Reconnecting…/)).toBeOnTheScreen();
});
