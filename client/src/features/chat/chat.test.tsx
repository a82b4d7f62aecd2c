import { ApiError, CHAT_RETENTION_MS, type Message, type Ride } from '@sameway/contracts';
import { setAppState } from '@sameway/dev-app/src/testing/appState';
import { buildMessage, buildRide, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goBack, openRideChat } from '../navigation/navigationActions';

const RIDE = buildRide({ status: 'accepted' });
const REPLACEMENT_ASSIGNMENT_ID = '00000000-0000-4000-8000-000000000099';

const renderRide = async (ride: Ride = RIDE, messages: Message[] = []) => {
  const user = ride.viewerRole === 'rider' ? RIDER : DRIVER;
  return renderApp({
    user,
    state: { activeRide: ride },
    routes: { listMessages: () => ({ items: [...messages], nextCursor: null }) },
    events: {
      'chat:read': () => ({}),
      'chat:send': (input) => ({
        message: buildMessage({ ...input, senderId: user.id, sequence: messages.length + 1 }),
      }),
    },
  });
};

const renderChat = async (messages: Message[] = []) => {
  const app = await renderRide(RIDE, messages);
  await act(async () => openRideChat(RIDE.id));
  await screen.findByText('Your phone number stays private');
  return app;
};

const getComposer = () => screen.getByLabelText('Message Daniel');

test('counts an emoji as one character', async () => {
  await renderChat();

  fireEvent.changeText(getComposer(), '🚕'.repeat(500));

  expect(screen.getByText('500/500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('refuses to send more than 500 characters', async () => {
  await renderChat();

  fireEvent.changeText(getComposer(), 'a'.repeat(501));

  expect(screen.getByText('Use at most 500 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('keeps the draft when the user leaves and returns', async () => {
  await renderChat();
  fireEvent.changeText(getComposer(), 'By the blue');

  await act(async () => goBack());
  await act(async () => openRideChat(RIDE.id));

  expect(getComposer()).toHaveDisplayValue('By the blue');
});

test('sends a rate-limited message on Retry', async () => {
  const { server } = await renderChat();
  const acceptMessage = server.events['chat:send'];
  server.events['chat:send'] = () => Promise.reject(new ApiError('rate_limited', 'limit'));
  await pressButton('2 minutes');
  await screen.findByText(/sending messages too quickly/);

  server.events['chat:send'] = acceptMessage;
  await pressButton('Retry');

  expect(await screen.findByLabelText(/^You: 2 minutes, .* Sent$/)).toBeOnTheScreen();
});

test('withholds the read receipt until the app returns to the foreground', async () => {
  const { server } = await renderChat();
  act(() => setAppState('background'));
  act(() => server.sendEvent('chat:message', buildMessage({ text: 'At gate 2' })));
  await screen.findByText('At gate 2');
  expect(server.listRequests('chat:read')).toHaveLength(0);

  await act(async () => setAppState('active'));

  await waitFor(() => expect(server.listRequests('chat:read')).toHaveLength(1));
});

test('fetches a lost message on return to the foreground', async () => {
  const messages: Message[] = [];
  await renderChat(messages);
  act(() => setAppState('background'));
  messages.push(buildMessage({ text: 'At gate 2' }));

  await act(async () => setAppState('active'));

  expect(await screen.findByText('At gate 2')).toBeOnTheScreen();
});

test('starts an empty chat with a replacement driver', async () => {
  const { server } = await renderChat([buildMessage({ text: 'At gate 2' })]);
  server.events['chat:send'] = () => Promise.reject(new ApiError('chat_closed', 'closed'));
  await pressButton('2 minutes');

  await act(async () =>
    server.sendRide({ ...RIDE, assignmentId: REPLACEMENT_ASSIGNMENT_ID, version: RIDE.version + 2 }),
  );

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('shows no messages 24 hours after the ride', async () => {
  const endedAt = new Date(Date.now() - CHAT_RETENTION_MS).toISOString();
  const ride = buildRide({ status: 'completed', endedAt });

  await renderApp({ path: `/ride/${ride.id}/chat`, routes: { getRide: () => ride } });

  expect(await screen.findByText('This chat has expired')).toBeOnTheScreen();
});

test('previews an unread message on the ride screen without a read receipt', async () => {
  const { server } = await renderRide(RIDE, [buildMessage({ text: 'At gate 2' })]);

  expect(await screen.findByRole('button', { name: 'Message from Daniel: At gate 2' })).toBeOnTheScreen();
  expect(server.listRequests('chat:read')).toHaveLength(0);
});

test('lets a driver reply from the preview with one tap', async () => {
  const { server } = await renderRide({ ...RIDE, viewerRole: 'driver' }, [
    buildMessage({ senderId: RIDER.id, text: 'Where are you?' }),
  ]);
  await screen.findByText('Where are you?');

  await pressButton('2 minutes');

  expect(server.listRequests('chat:send')).toEqual([expect.objectContaining({ text: '2 minutes' })]);
});
