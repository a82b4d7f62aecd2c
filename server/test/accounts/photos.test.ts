import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@sameway/contracts';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import type { TestUser } from '@sameway/dev-backend/testing/testUsers';
import sharp from 'sharp';
import { createBlankImage, createJpegBody, toArrayBuffer } from './createImage';

let server: TestServer;
let rider: TestUser;
before(async () => (server = await startTestServer()));
beforeEach(async () => (rider = await server.createRider()));
after(() => server.stop());

const uploadPhoto = async (bytes: Uint8Array) =>
  (await rider.call('uploadUserPhoto', { body: toArrayBuffer(bytes) })).photoUrl!;
const uploadBlankPhoto = async () => uploadPhoto(await createBlankImage().jpeg().toBuffer());
const readMetadata = async (url: string) => sharp(await (await fetch(url)).arrayBuffer()).metadata();
const getStatus = async (url: string) => (await fetch(url)).status;

for (const format of ['jpeg', 'png', 'webp'] as const) {
  test(`a ${format} upload is served as a JPEG without a token`, async () => {
    const response = await fetch(await uploadPhoto(await createBlankImage().toFormat(format).toBuffer()));

    assert.equal(response.headers.get('content-type'), 'image/jpeg');
    assert.equal((await sharp(await response.arrayBuffer()).metadata()).format, 'jpeg');
  });
}

test('an upload loses its EXIF location', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 20/1 0/1' } };
  const original = await createBlankImage().withExif(exif).jpeg().toBuffer();
  assert.ok((await sharp(original).metadata()).exif);

  const metadata = await readMetadata(await uploadPhoto(original));

  assert.equal(metadata.exif, undefined);
});

test('an upload is turned upright and scaled down', async () => {
  const original = await createBlankImage(2_000, 1_000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height } = await readMetadata(await uploadPhoto(original));

  assert.deepEqual({ width, height }, { width: 320, height: 640 });
});

test('a replaced photo is no longer served', async () => {
  const firstUrl = await uploadBlankPhoto();

  const secondUrl = await uploadBlankPhoto();

  assert.deepEqual([await getStatus(firstUrl), await getStatus(secondUrl)], [404, 200]);
});

test('a removed photo is no longer served', async () => {
  const url = await uploadBlankPhoto();

  const user = await rider.call('deleteUserPhoto', {});

  assert.deepEqual([user.photoUrl, await getStatus(url)], [null, 404]);
});

test('a removed vehicle photo is no longer served', async () => {
  const driver = await server.createDriver();
  const { photoUrl } = await driver.call('uploadVehiclePhoto', { body: await createJpegBody() });

  const vehicle = await driver.call('deleteVehiclePhoto', {});

  assert.deepEqual([vehicle.photoUrl, await getStatus(photoUrl!)], [null, 404]);
});

test('a vehicle photo needs a vehicle', async () => {
  await assertRefusal(rider.call('uploadVehiclePhoto', { body: await createJpegBody() }), 'vehicle_required');
});

test('an oversized upload is refused', async () => {
  await assertRefusal(uploadPhoto(new Uint8Array(MAX_PHOTO_BYTES + 1)), 'payload_too_large');
});

const INVALID_IMAGES = {
  'an empty body': async () => new Uint8Array(),
  'a text file': async () => Buffer.from('not an image'),
  'an SVG': async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  'a truncated JPEG': async () => (await createBlankImage(800, 800).jpeg().toBuffer()).subarray(0, 1_000),
  'an image of more than 64 megapixels': async () => {
    const jpeg = await createBlankImage().jpeg().toBuffer();
    const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(9_000, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(9_000, frameHeaderIndex + 7);
    return jpeg;
  },
};

for (const [description, createBytes] of Object.entries(INVALID_IMAGES)) {
  test(`${description} is refused, and the current photo stays`, async () => {
    const currentUrl = await uploadBlankPhoto();

    await assertRefusal(uploadPhoto(await createBytes()), 'invalid_photo');

    assert.equal((await rider.call('getUser', {})).photoUrl, currentUrl);
  });
}
