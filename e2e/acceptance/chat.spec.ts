import {
  getBubble,
  getChatPath,
  getComposer,
  scrollToOldestMessage,
  sendMessages,
  typeAndSend,
} from '../fixtures/chat';
import { pressButton } from '../fixtures/pageSteps';
import { expect, test } from '../fixtures/test';

test('Acceptance check 7: Chat', async ({ createRideIn, openApp }) => {
  const { ride, rider, driver } = await createRideIn('accepted');
  const path = getChatPath(ride);
  const [riderApp, driverApp] = await Promise.all([openApp(rider, { path }), openApp(driver, { path })]);
  await expect(driverApp.page.getByText('No messages yet')).toBeVisible();
  await driverApp.setForeground(false);

  await pressButton(riderApp.page, "I'm here");

  await expect
    .poll(async () => (await driverApp.getOutputs()).notifications)
    .toMatchObject([{ kind: 'chat', title: 'Maya', body: "I'm here" }]);
  await expect(getBubble(riderApp.page, "I'm here")).toContainText('Sent');

  await driverApp.setForeground(true);

  await expect(getBubble(driverApp.page, "I'm here")).toBeVisible();
  await expect(getBubble(riderApp.page, "I'm here")).toContainText('Read');
});

test('a message typed offline is sent after a reload and reconnection', async ({ createRideIn, openApp }) => {
  const { ride, rider, driver } = await createRideIn('accepted');
  const { page, setOffline } = await openApp(rider, { path: getChatPath(ride) });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await setOffline(true);
  await typeAndSend(page, 'By the blue door');
  await expect(getBubble(page, 'By the blue door')).toContainText('Sending');

  // The preview needs the network to load, so the app is closed before the network returns.
  await page.goto('about:blank');
  await setOffline(false);
  expect(driver.socket.listEvents('chat:message')).toEqual([]);
  await page.goto(getChatPath(ride));

  await expect(getBubble(page, 'By the blue door')).toContainText('Sent');
  const { items } = await driver.call('listMessages', { params: { id: ride.id }, query: {} });
  expect(items).toMatchObject([{ text: 'By the blue door' }]);
});

test('the chat is read-only after the ride', async ({ createRideIn, openApp }) => {
  const { ride, rider, driver } = await createRideIn('in_progress');
  await sendMessages(driver.socket, ride, ['Nearly there']);
  await driver.completeRide();
  await rider.call('rateRide', { params: { id: ride.id }, body: { stars: 5 } });

  const { page } = await openApp(rider, { path: getChatPath(ride) });

  await expect(getBubble(page, 'Nearly there')).toBeVisible();
  await expect(page.getByText(/The chat is read-only/)).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
});

test('a new message does not move the list while the rider reads older ones', async ({
  createRideIn,
  openApp,
}) => {
  const { ride, rider, driver } = await createRideIn('accepted');
  const texts = Array.from({ length: 30 }, (_value, index) => `Update ${index + 1}.`);
  await sendMessages(driver.socket, ride, texts);
  const { page } = await openApp(rider, { path: getChatPath(ride) });
  await expect(getBubble(page, 'Update 30.')).toBeInViewport();
  await scrollToOldestMessage(page);
  await expect(getBubble(page, 'Update 1.')).toBeInViewport();

  await sendMessages(driver.socket, ride, ['At gate 2']);

  const newMessageButton = page.getByRole('button', { name: '1 new message' });
  await expect(newMessageButton).toBeVisible();
  await expect(getBubble(page, 'Update 1.')).toBeInViewport();
  await newMessageButton.click();
  await expect(getBubble(page, 'At gate 2')).toBeInViewport();
});
