import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureDistanceKm, type Coordinates } from '@sameway/contracts';
import fc from 'fast-check';
import { encloseCoordinates, frameTarget } from './camera';

const CENTER = { lat: 59.33, lng: 18.06 };
const VIEWPORT = { width: 390, height: 400 };

const framePoints = (points: Coordinates[], viewport = VIEWPORT) =>
  frameTarget({ bounds: encloseCoordinates(points), radiusKm: 0, zoom: 'street' }, viewport);

test('centres a single point', () => {
  assert.deepEqual(framePoints([CENTER]).center, CENTER);
});

test('comes no closer to two adjacent points than to one', () => {
  const adjacentPoint = { ...CENTER, lat: CENTER.lat + 0.0001 };

  assert.equal(framePoints([CENTER, adjacentPoint]).kmPerPoint, framePoints([CENTER]).kmPerPoint);
});

test('reports the true scale of its bounds', () => {
  const { bounds, kmPerPoint } = framePoints([CENTER]);

  const widthKm = measureDistanceKm({ ...CENTER, lng: bounds.west }, { ...CENTER, lng: bounds.east });
  assert.ok(Math.abs(widthKm - kmPerPoint * VIEWPORT.width) < 0.001);
});

test('fits a circle to the shorter side of the viewport', () => {
  const camera = frameTarget({ bounds: encloseCoordinates([CENTER]), radiusKm: 3, zoom: 'street' }, VIEWPORT);

  assert.equal(Math.round(6 / camera.kmPerPoint), 358);
});

test('centres a single point in a short viewport', () => {
  assert.deepEqual(framePoints([CENTER], { width: 320, height: 96 }).center, CENTER);
});

test('leaves room for a label above the northernmost point in a short viewport', () => {
  const northPoint = { ...CENTER, lat: CENTER.lat + 0.02 };

  const { bounds, kmPerPoint } = framePoints([CENTER, northPoint], { width: 320, height: 96 });

  const topMarginKm = measureDistanceKm(northPoint, { ...northPoint, lat: bounds.north });
  assert.equal(Math.round(topMarginKm / kmPerPoint), 48);
});

test('contains every point in a viewport of any size', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: 59, max: 60, noNaN: true }),
    lng: fc.double({ min: 17, max: 19, noNaN: true }),
  });
  const viewportArbitrary = fc.record({
    width: fc.integer({ min: 1, max: 500 }),
    height: fc.integer({ min: 1, max: 900 }),
  });

  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), viewportArbitrary, (points, viewport) => {
      const { south, west, north, east } = framePoints(points, viewport).bounds;
      return points.every(({ lat, lng }) => lat > south && lat < north && lng > west && lng < east);
    }),
    { seed: 1 },
  );
});
