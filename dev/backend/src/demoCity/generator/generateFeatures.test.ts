import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANDMARKS } from '../plan/landmarks';
import { LAYOUT } from '../plan/layout';
import { generateFeatures } from './generateFeatures';
import { measureDistance, sampleLine } from './geometry';
import { formatOsmXml } from './osmXml';
import { getPointKey } from './roadNetwork';

const features = generateFeatures();
const roads = features.filter(({ tags }) => tags.highway !== undefined);
const roadNodeKeys = new Set(roads.flatMap(({ points }) => points.map(getPointKey)));

const countReachableNodes = (direction: 'forward' | 'backward') => {
  const neighbours = new Map([...roadNodeKeys].map((key) => [key, [] as number[]]));
  for (const { points, tags } of roads) {
    const keys = (direction === 'forward' ? points : points.toReversed()).map(getPointKey);
    for (let index = 1; index < keys.length; index += 1) {
      neighbours.get(keys[index - 1]!)!.push(keys[index]!);
      if (tags.oneway !== 'yes') neighbours.get(keys[index]!)!.push(keys[index - 1]!);
    }
  }
  const reachableKeys = new Set([...roadNodeKeys].slice(0, 1));
  for (const key of reachableKeys) for (const neighbour of neighbours.get(key)!) reachableKeys.add(neighbour);
  return reachableKeys.size;
};

test('generates the same file on every call', () => {
  assert.ok(formatOsmXml(generateFeatures()) === formatOsmXml(features));
});

test('connects every road node to every other, honouring one-way streets', () => {
  assert.equal(countReachableNodes('forward'), roadNodeKeys.size);
  assert.equal(countReachableNodes('backward'), roadNodeKeys.size);
});

test('keeps every planned avenue and park', () => {
  const names = new Set(features.map(({ tags }) => tags.name));

  assert.deepEqual(
    [...LAYOUT.avenues, ...LAYOUT.parks].filter(({ name }) => !names.has(name)),
    [],
  );
});

test('puts every landmark within 40 m of the street in its address', () => {
  const misplacedLandmarks = Object.values(LANDMARKS).filter((landmark) =>
    roads
      .filter(({ tags }) => tags.name === landmark.street)
      .flatMap(({ points }) => sampleLine(points, 5))
      .every((point) => measureDistance(point, landmark) > 40),
  );

  assert.deepEqual(misplacedLandmarks, []);
});

test('gives no two buildings the same address', () => {
  const addresses = features
    .filter(({ tags }) => tags.building !== undefined && tags['addr:street'] !== undefined)
    .map(({ tags }) => `${tags['addr:housenumber']} ${tags['addr:street']}`);

  assert.equal(new Set(addresses).size, addresses.length);
});
