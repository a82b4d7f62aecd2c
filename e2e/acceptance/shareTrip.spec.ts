import { DEV_SHARE_MAP } from '@sameway/dev-backend/mapTiles/devShareMap';
import { expectHeading, pressButton } from '../fixtures/pageSteps';
import { expect, test } from '../fixtures/test';

test.use({ serverOptions: { shareMap: DEV_SHARE_MAP } });

test('Acceptance check 8: Share link', async ({ page: contactPage, createRideIn, openApp }) => {
  const { rider, driver } = await createRideIn('in_progress');
  const { page, getOutputs } = await openApp(rider);
  await pressButton(page, 'Share trip');
  await pressButton(page, 'Share link');
  await expect.poll(async () => (await getOutputs()).sharedTexts).toHaveLength(1);
  const [url] = /http\S+/.exec((await getOutputs()).sharedTexts.join())!;

  await contactPage.goto(url);
  const car = contactPage.getByRole('img', { name: 'Daniel’s car' });
  await expect(car).toBeVisible();
  const startPosition = await car.getAttribute('data-position');
  await driver.driveRoute(0.5);
  await expect(car).not.toHaveAttribute('data-position', startPosition!);

  await driver.completeRide();
  await contactPage.reload();
  await expectHeading(contactPage, 'Trip ended');
});
