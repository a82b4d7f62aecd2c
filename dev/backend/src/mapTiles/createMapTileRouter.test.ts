import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import express from 'express';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { createMapTileRouter } from './createMapTileRouter';

const CITY_XML = `<osm version="0.6">
  <node id="1" lat="0.005" lon="0.005"/>
  <node id="2" lat="0.005" lon="0.01"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/><tag k="name" v="Quay Street"/></way>
</osm>`;

const cacheDirectory = await mkdtemp(path.join(tmpdir(), 'sameway-map-'));
const cityFile = path.join(cacheDirectory, 'city.osm');
await writeFile(cityFile, CITY_XML);
const server = express()
  .use('/map', await createMapTileRouter({ cityFile, cacheDirectory }))
  .listen(0, '127.0.0.1');
await once(server, 'listening');
const mapUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/map`;

after(async () => {
  server.close();
  await rm(cacheDirectory, { recursive: true });
});

for (const scheme of ['light', 'dark']) {
  test(`serves a valid ${scheme} style`, async () => {
    const response = await fetch(`${mapUrl}/styles/${scheme}.json`);

    assert.deepEqual(validateStyleMin((await response.json()) as StyleSpecification), []);
  });
}

test('points the style at its own tiles', async () => {
  const response = await fetch(`${mapUrl}/styles/light.json`);

  assert.ok((await response.text()).includes(`${mapUrl}/tiles/{z}/{x}/{y}.pbf`));
});

test('encodes a street in the tile that contains it', async () => {
  const response = await fetch(`${mapUrl}/tiles/14/8192/8191.pbf`);

  assert.match(await response.text(), /Quay Street/);
});

test('serves an empty tile outside the city', async () => {
  const response = await fetch(`${mapUrl}/tiles/14/1/1.pbf`);

  assert.deepEqual([response.status, await response.text()], [200, '']);
});

test('answers 404 for a tile address outside the grid', async () => {
  const response = await fetch(`${mapUrl}/tiles/2/4/0.pbf`);

  assert.equal(response.status, 404);
});
