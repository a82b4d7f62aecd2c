import type { Page } from '@playwright/test';
import { SEARCH_STEP_MS, SEARCH_TIMEOUT_MS } from '@sameway/contracts';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { moveOntoRoad } from '../fixtures/moveOntoRoad';
import { chooseAddress, openVehicleOptions } from '../fixtures/requestSteps';
import { AT_ALL_SIZES, captureWithText, refuseRoute, pressLastButton } from '../fixtures/screenSteps';
import { expect, test } from '../fixtures/test';

const GPS_TIMEOUT_MS = 60_000;
const { landmarks } = DEMO_CITY;
const LONG_NAME = 'Maximiliane-Alexandrina Featherstonehaugh-Cholmondeley Jones';
const LONG_ADDRESS = {
  ...landmarks.university,
  label: 'Aldermere University Institute of Marine and Coastal Science',
};
const NEARBY_DRIVERS = [
  { distanceKm: 0.35, heading: 100 },
  { distanceKm: 0.5, heading: 215, displayName: 'Amira Haddad' },
  { distanceKm: 0.5, heading: 320, vehicle: { class: 'comfort' } },
] as const;

const tapMap = async (page: Page) => {
  await expect(page.getByRole('heading', { name: /^Good / })).toBeVisible();
  await page.getByRole('region', { name: 'Map' }).click({ position: { x: 220, y: 170 } });
};

test('home, search and options', async ({ backend, createRideIn, openApp }) => {
  const rider = await backend.createRider();
  for (const dropoff of [landmarks.foundryPark, landmarks.centralStation]) {
    const { ride, driver } = await createRideIn('completed', { rider, dropoff });
    await rider.call('skipRating', { params: { id: ride.id } });
    await driver.call('setAvailability', { body: { online: false } });
  }
  await rider.call('addSavedAddress', {
    body: { kind: 'home', name: 'Home', address: landmarks.alderGreen },
  });
  await rider.call('addSavedAddress', { body: { kind: 'work', name: 'Work', address: landmarks.museum } });
  for (const options of NEARBY_DRIVERS) await moveOntoRoad(await backend.createOnlineDriver(options));
  const { page } = await openApp(rider);
  await captureWithText(page, '3 cars nearby', 'home', AT_ALL_SIZES);

  await pressLastButton(page, /^Nearby car: Amira/);
  await captureWithText(page, 'Driver nearby', 'home-driver', AT_ALL_SIZES);
  await pressLastButton(page, 'Close');
  await tapMap(page);
  await captureWithText(page, 'Dropped pin', 'home-tapped-point');
  await pressLastButton(page, 'Close');

  await pressLastButton(page, /^Where to/);
  await captureWithText(page, 'Recent', 'search-start');
  await page.getByRole('textbox', { name: 'Drop-off' }).fill('centr');
  await captureWithText(page, 'Central Library', 'search-results', AT_ALL_SIZES);
  await pressLastButton(page, 'Pick on map');
  await captureWithText(page, 'Set your drop-off', 'pick-on-map', AT_ALL_SIZES);
  await pressLastButton(page, 'Back');
  await chooseAddress(page, 'Drop-off', 'Central Station');
  await captureWithText(page, /2 drivers/, 'options', AT_ALL_SIZES);

  await pressLastButton(page, 'Note for driver');
  await page.getByRole('textbox').fill('I’m by the blue door, next to the bakery');
  await captureWithText(page, 'Save note', 'options-note');
  await pressLastButton(page, 'Save note');
  await page.getByRole('radio', { name: /^XL/ }).click();
  await captureWithText(page, /widen the search/, 'options-no-drivers');

  await page.getByRole('radio', { name: /^Economy/ }).click();
  await pressLastButton(page, 'Request Economy');
  await captureWithText(page, /Expected wait/, 'searching', AT_ALL_SIZES);
  await pressLastButton(page, 'Cancel request');
  await captureWithText(page, 'Keep searching', 'searching-cancel');
});

test('home without a usable position', async ({ backend, openApp }) => {
  const { page, setDevice, resume, setOffline } = await openApp(await backend.createRider(), {
    device: { hasGpsSignal: false },
    prepare: (app) => app.page.clock.install(),
  });
  await captureWithText(page, 'Finding your location…', 'home-locating');

  await page.clock.fastForward(GPS_TIMEOUT_MS);
  await captureWithText(page, 'Location unavailable', 'home-no-gps');

  await setDevice({ locationPermission: 'denied' });
  await resume();
  await captureWithText(page, 'Location is off', 'home-location-denied', AT_ALL_SIZES);

  await setDevice({ locationPermission: 'approximate', hasGpsSignal: true });
  await resume();
  await captureWithText(page, 'Location is approximate', 'home-location-approximate');

  await setDevice({ locationPermission: 'precise' });
  await resume();
  await captureWithText(page, landmarks.home.label, 'home-no-cars');

  await setOffline(true);
  await captureWithText(page, /You’re offline/, 'home-offline');
  await setOffline(false);

  await setDevice({ position: DEMO_CITY.outsideServiceAreaPosition });
  await captureWithText(page, 'Service not available in this area', 'home-unserved', AT_ALL_SIZES);
});

test('failures of search and options', async ({ backend, consoleProblems, openApp }) => {
  consoleProblems.allow(/status of 503/);
  const { page, setOffline } = await openApp(await backend.createRider());
  const dropoffField = page.getByRole('textbox', { name: 'Drop-off' });
  await expect(page.getByText(landmarks.home.label)).toBeVisible();
  await pressLastButton(page, /^Where to/);
  await captureWithText(page, 'Search the city', 'search-first-use');

  await dropoffField.fill('qwzx');
  await captureWithText(page, /^No results/, 'search-no-results');
  await refuseRoute(page, '**/geocoding/search*', 'service_unavailable');
  await dropoffField.fill('harbour');
  await captureWithText(page, 'Search didn’t work', 'search-error');
  await page.unrouteAll();
  await setOffline(true);
  await captureWithText(page, 'Search needs a connection', 'search-offline');
  await setOffline(false);

  await chooseAddress(page, 'Drop-off', landmarks.home.label);
  await captureWithText(page, /too close/, 'options-too-close');

  await page.route('**/quotes', () => undefined);
  await pressLastButton(page, 'Change drop-off');
  await chooseAddress(page, 'Drop-off', 'Central Station');
  await captureWithText(page, 'Choose a ride', 'options-loading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressLastButton(page, 'Back');
  await openVehicleOptions(page, 'Central Library');

  await refuseRoute(page, '**/rides', 'fare_changed', { fareHigh: 19 });
  await pressLastButton(page, 'Request Economy');
  await captureWithText(page, 'The fare has changed', 'options-fare-changed');
  await refuseRoute(page, '**/rides', 'payment_method_unavailable');
  await pressLastButton(page, 'Request at new fare');
  await captureWithText(page, /payment method was removed/, 'options-refused', AT_ALL_SIZES);

  await pressLastButton(page, 'Choose');
  await captureWithText(page, 'Add a card', 'options-payment');
  await page.getByRole('radio', { name: /^Cash/ }).click();

  await setOffline(true);
  await captureWithText(page, /You’re offline/, 'options-offline');
  await pressLastButton(page, 'Back');
  await tapMap(page);
  await pressLastButton(page, 'Go here');
  await captureWithText(page, 'Fares need a connection', 'options-offline-no-fares');
});

test('replacement search and expiry, with long names', async ({ backend, createRideIn, openApp }) => {
  const rider = await backend.createRider({ displayName: LONG_NAME });
  await rider.call('addSavedAddress', { body: { kind: 'work', name: 'Work', address: LONG_ADDRESS } });
  const { ride, driver } = await createRideIn('accepted', { rider, dropoff: LONG_ADDRESS });
  await driver.call('cancelRide', { params: { id: ride.id }, body: {} });
  await backend.advanceTime(1.5 * SEARCH_STEP_MS);
  const { page } = await openApp(rider);
  await captureWithText(page, 'Finding another driver', 'searching-replacement', AT_ALL_SIZES);

  await pressLastButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'View ride', exact: true })).toBeInViewport();
  await captureWithText(page, 'You have a ride', 'home-during-ride');

  await backend.advanceTime(SEARCH_TIMEOUT_MS);
  await captureWithText(page, 'No driver found', 'expired', AT_ALL_SIZES);

  await pressLastButton(page, 'Change car type');
  await captureWithText(page, /1 driver/, 'options-long-address');
});

test('saved addresses', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  const { page } = await openApp(rider, { path: '/settings/saved-addresses' });
  await captureWithText(page, 'Add Home', 'saved-empty');

  await pressLastButton(page, /^Add Home/);
  await chooseAddress(page, 'Address', landmarks.home.label);
  await expect(page.getByText('Home saved')).toBeVisible();
  await rider.call('addSavedAddress', {
    body: { kind: 'other', name: LONG_NAME.slice(0, 40), address: LONG_ADDRESS },
  });
  await pressLastButton(page, 'Add an address');
  await page.getByRole('textbox', { name: 'Address' }).fill('park');
  await captureWithText(page, 'Foundry Park', 'choose-address');
  await pressLastButton(page, /^Foundry Park/);
  await pressLastButton(page, 'Save');
  await captureWithText(page, 'Enter a name', 'saved-name-missing');

  await page.getByRole('textbox', { name: 'Name' }).fill('Running club');
  await pressLastButton(page, 'Save');
  await captureWithText(page, LONG_ADDRESS.label, 'saved-list', AT_ALL_SIZES);
  await pressLastButton(page, /^Running club/);
  await captureWithText(page, 'Remove address', 'saved-edit');
});
