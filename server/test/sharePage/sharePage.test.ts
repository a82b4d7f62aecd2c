import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { VehicleInput } from '@sameway/contracts';
import { createRideFixture } from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import { createLogger } from '../../src/adapters/logging/createLogger';

let server: TestServer;
const logLines: string[] = [];

before(async () => {
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  server = await startTestServer({ storage: 'memory', logger });
});
after(() => server.stop());

const shareRide = async (driverOptions?: { displayName: string; vehicle: Partial<VehicleInput> }) => {
  const fixture = createRideFixture(server);
  const driver = await fixture.addOnlineDriver(driverOptions);
  const { rider, params } = await fixture.createRide('accepted', { driver });
  return { rider, ...(await rider.call('createShareLink', { params, body: {} })) };
};

const fetchText = async (url: string) => (await fetch(url)).text();

const findScriptUrl = async () => {
  const html = await fetchText((await shareRide()).url);
  return server.url + (/<script type="module" src="([^"]+)"/.exec(html)?.[1] ?? '');
};

test('the HTML has the status, the driver, the car and the age of the position', async () => {
  const html = await fetchText((await shareRide()).url);

  for (const text of ['Daniel is on the way', 'White Toyota Corolla', 'L-SW 482', 'Updated just now']) {
    assert.ok(html.includes(`>${text}<`), `expected an element with the text ${text}`);
  }
});

test("the HTML has neither the rider, the addresses nor the driver's surname", async () => {
  assert.doesNotMatch(await fetchText((await shareRide()).url), /Maya|Linden|Central Station|Okafor/);
});

test('markup in a name or plate is escaped', async () => {
  const { url } = await shareRide({ displayName: '"><b>Dan</b>', vehicle: { plate: '"><img src=x>' } });

  const html = await fetchText(url);

  assert.match(html, /&quot;&gt;&lt;b&gt;Dan&lt;\/b&gt; is on the way/);
  assert.match(html, />&quot;&gt;&lt;img src=x&gt;</);
  assert.doesNotMatch(html, /<b>|<img src=x/);
});

test('a revoked, an unknown and a malformed token get the same "Trip ended" page', async () => {
  const { rider, token, url } = await shareRide();
  await rider.call('revokeShareLink', { params: { token } });

  const revokedHtml = await fetchText(url);

  assert.match(revokedHtml, />Trip ended</);
  assert.equal(await fetchText(`${server.url}/share/unknown`), revokedHtml);
  assert.equal(await fetchText(`${server.url}/share/%3Cb%3E%00`), revokedHtml);
});

test('the headers keep the token from referrers, caches and search engines', async () => {
  const { headers } = await fetch((await shareRide()).url);

  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-robots-tag'), 'noindex, nofollow');
});

test("the content security policy allows only the page's own scripts, and Mapbox's tiles", async () => {
  const { headers } = await fetch((await shareRide()).url);

  const directives = headers.get('content-security-policy')?.split(';') ?? [];

  assert.deepEqual(
    directives.filter((directive) => /^(default|script|style|connect)-src/.test(directive)),
    [
      "default-src 'none'",
      "script-src 'self'",
      "style-src 'self'",
      "connect-src 'self' https://api.mapbox.com",
    ],
  );
});

for (const [acceptEncoding, expectedEncoding] of [
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
] as const) {
  test(`an asset is cacheable and readable with Accept-Encoding: ${acceptEncoding}`, async () => {
    const response = await fetch(await findScriptUrl(), { headers: { 'accept-encoding': acceptEncoding } });

    assert.equal(response.headers.get('content-encoding'), expectedEncoding);
    assert.equal(response.headers.get('cache-control'), 'public, max-age=31536000, immutable');
    assert.match(await response.text(), /share:position/);
  });
}

test('a source file is not served as an asset', async () => {
  assert.equal((await fetch(`${server.url}/share/assets/main.ts`)).status, 404);
});

test('a database failure gets a page that reconnects, not "Trip ended"', async (context) => {
  const { url } = await shareRide();
  context.mock.method(server.database.shareLinks, 'findByToken', () =>
    Promise.reject(new Error('Connection terminated')),
  );

  const response = await fetch(url);

  assert.equal(response.status, 503);
  assert.match(await response.text(), /<script type="module".*>Reconnecting…</s);
});

test('the token stays out of the log when an error repeats it', async (context) => {
  const { url, token } = await shareRide();
  context.mock.method(server.database.shareLinks, 'findByToken', () =>
    Promise.reject(new Error(`lookup of ${token} failed`)),
  );

  await fetch(url);

  assert.match(logLines.join(), /lookup of/);
  assert.ok(!logLines.join().includes(token));
});
