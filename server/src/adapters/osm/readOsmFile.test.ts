import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { deflateSync } from 'node:zlib';
import type { OsmElement } from './osmElement';
import { readOsmFile } from './readOsmFile';

const directory = await mkdtemp(join(tmpdir(), 'sameway-osm-'));
after(() => rm(directory, { recursive: true }));

const readElements = async (fileName: string, content: string | Buffer) => {
  await writeFile(join(directory, fileName), content);
  const elements: OsmElement[] = [];
  for await (const batch of readOsmFile(join(directory, fileName))) elements.push(...batch);
  return elements;
};

const encodeVarint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];

/** A protocol buffer message. Field numbers are those of fileformat.proto and osmformat.proto. */
const encodeMessage = (...fields: [number, number | Buffer][]) =>
  Buffer.from(
    fields.flatMap(([fieldNumber, value]) =>
      typeof value === 'number'
        ? [fieldNumber * 8, ...encodeVarint(value)]
        : [fieldNumber * 8 + 2, ...encodeVarint(value.length), ...value],
    ),
  );

/** Node 1 at 48° N, 11° E and way 5. Signed fields are zigzag-encoded, which doubles a positive value. */
const createPbf = () => {
  const strings = encodeMessage(
    ...['', 'name', 'A & B'].map((text): [number, Buffer] => [1, Buffer.from(text)]),
  );
  const node = encodeMessage([1, 2], [8, 2 * 48e7], [9, 2 * 11e7]);
  const way = encodeMessage([1, 5], [2, Buffer.from([1])], [3, Buffer.from([2])], [8, Buffer.from([2])]);
  const blob = encodeMessage([
    3,
    deflateSync(encodeMessage([1, strings], [2, encodeMessage([1, node], [3, way])])),
  ]);
  const header = encodeMessage([1, Buffer.from('OSMData')], [3, blob.length]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
};

const XML =
  '<osm><node id="1" lat="48" lon="11"/><way id="5"><nd ref="1"/><tag k="name" v="A &amp; B"/></way></osm>';

const EXPECTED_ELEMENTS = [
  { type: 'node', id: 1, lat: 48, lng: 11, tags: {} },
  { type: 'way', id: 5, nodeIds: [1], tags: { name: 'A & B' } },
];

test('reads PBF', async () => {
  assert.deepEqual(await readElements('valid.osm.pbf', createPbf()), EXPECTED_ELEMENTS);
});

test('reads XML', async () => {
  assert.deepEqual(await readElements('valid.osm', XML), EXPECTED_ELEMENTS);
});

test('rejects truncated PBF', () =>
  assert.rejects(readElements('cut.osm.pbf', createPbf().subarray(0, -5)), /is truncated/));

test('rejects a corrupt PBF block', () =>
  assert.rejects(readElements('corrupt.osm.pbf', createPbf().fill(0, 20)), /not OpenStreetMap data/));

test('names an invalid coordinate', () =>
  assert.rejects(readElements('comma.osm', XML.replace('"48"', '"48,1"')), /invalid lat, received "48,1"/));
