import { CHAT_RETENTION_MS } from '@sameway/contracts';
import { UNLIMITED_RATE_LIMITS } from '@sameway/dev-backend/standIns/unlimitedRateLimits';
import { captureScreen } from '../fixtures/captureScreen';
import {
  getBubble,
  getChatPath,
  getComposer,
  scrollToOldestMessage,
  sendMessages,
  typeAndSend,
} from '../fixtures/chat';
import { AT_ALL_SIZES, captureWithText, pressFirstButton } from '../fixtures/screenSteps';
import { expect, test } from '../fixtures/test';

const MESSAGES_URL = '**/rides/*/messages*';
const LONG_NAME = 'Maximiliana-Wilhelmina-Featherstonehaugh-Cholmondeley Okafor';
const LONG_TEXT = 'I am waiting on the far side of the square, next to the flower stall. ';

test('a rider’s chat, from loading to expiry', async ({ backend, createRideIn, openApp }) => {
  const { ride, rider, driver } = await createRideIn('accepted');
  let failRequests = () => {};
  const whenRequestsFail = new Promise<void>((resolve) => (failRequests = resolve));
  const { page, setOffline, resume } = await openApp(rider, {
    path: getChatPath(ride),
    prepare: (app) =>
      app.page.route(MESSAGES_URL, async (route) => {
        await whenRequestsFail;
        await route.fulfill({ status: 429, json: { error: { code: 'rate_limited', message: 'limit' } } });
      }),
  });
  await expect(getComposer(page)).toBeVisible();
  await captureScreen(page, 'loading');
  failRequests();
  await captureWithText(page, 'Messages didn’t load', 'error');

  await page.unroute(MESSAGES_URL);
  await pressFirstButton(page, 'Retry');
  await captureWithText(page, 'No messages yet', 'empty', AT_ALL_SIZES);

  await sendMessages(driver.socket, ride, ['Hi Maya, I’m on Harbour Road now.']);
  await typeAndSend(page, 'Great. I’m by the blue door, next to the bakery.');
  await expect(getBubble(page, 'blue door')).toContainText('Sent');
  await driver.socket.emit('chat:read', {
    rideId: ride.id,
    assignmentId: ride.assignmentId ?? '',
    sequence: 2,
  });
  await sendMessages(driver.socket, ride, ['2 minutes']);
  await pressFirstButton(page, 'Thanks!');
  await page
    .getByRole('button', { name: "I'm here" })
    .evaluate((chip) => chip.scrollIntoView({ block: 'nearest', inline: 'end' }));
  await captureWithText(page, /· Sent$/, 'conversation', AT_ALL_SIZES);

  await getComposer(page).fill(LONG_TEXT.repeat(7));
  await captureWithText(page, '489/500', 'near-limit');
  await getComposer(page).fill(LONG_TEXT.repeat(8));
  await captureWithText(page, 'Use at most 500 characters', 'over-limit', AT_ALL_SIZES);
  await getComposer(page).fill('');

  await setOffline(true);
  await pressFirstButton(page, "I'm here");
  await captureWithText(page, 'Sending', 'offline');

  await rider.call('cancelRide', { params: { id: ride.id }, body: {} });
  await setOffline(false);
  await captureWithText(page, /The chat had already closed/, 'read-only', AT_ALL_SIZES);

  await backend.advanceTime(CHAT_RETENTION_MS);
  await resume();
  await captureWithText(page, 'This chat has expired', 'expired');
});

test('unread messages and a change of driver', async ({ createRideIn, openApp }) => {
  const { ride, rider, driver } = await createRideIn('arrived');
  await sendMessages(
    driver.socket,
    ride,
    Array.from({ length: 12 }, (_value, index) => `${index + 1}. ${LONG_TEXT}`),
  );
  const { page } = await openApp(rider);
  await captureWithText(page, /^12\. /, 'rider-preview');

  await pressFirstButton(page, /^Message from Daniel/);
  await expect(getBubble(page, /^12\. /)).toBeInViewport();
  await scrollToOldestMessage(page);
  await expect(page.getByRole('button', { name: 'Latest' })).toBeVisible();
  await sendMessages(driver.socket, ride, ['At gate 2']);
  await captureWithText(page, '1 new message', 'reading-older');

  await driver.call('cancelRide', { params: { id: ride.id }, body: {} });
  await captureWithText(page, /A new chat opens/, 'driver-cancelled');
});

test.describe('with a low message limit', () => {
  const chatMessagesPerUser = { points: 4, duration: 3_600 };
  test.use({ serverOptions: { rateLimits: { ...UNLIMITED_RATE_LIMITS, chatMessagesPerUser } } });

  test('a driver’s chat with unusual text', async ({ backend, createRideIn, openApp }) => {
    const rider = await backend.createRider({ displayName: LONG_NAME });
    const { ride, driver } = await createRideIn('accepted', { rider });
    await sendMessages(await rider.connect(), ride, [
      '<b>Gate 2</b> & **not** [3](x) 🚕👍🏽',
      'أنا عند الباب الأزرق، بجانب المخبز رقم 12!',
      `https://example.test/${'a'.repeat(60)}`,
      LONG_TEXT.repeat(2),
    ]);
    const { page } = await openApp(driver);
    await captureWithText(page, /flower stall/, 'driver-preview', AT_ALL_SIZES);

    await pressFirstButton(page, /^Message from /);
    await captureWithText(page, '<b>Gate 2</b> & **not** [3](x) 🚕👍🏽', 'unusual-text', AT_ALL_SIZES);

    for (const text of ['OK', 'On my way', 'Nearly there', 'One moment', 'Turning in now']) {
      await typeAndSend(page, text);
    }
    await captureWithText(page, /too quickly/, 'not-sent', AT_ALL_SIZES);
  });
});
