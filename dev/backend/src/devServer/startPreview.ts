import getPort from 'get-port';
import { retry } from 'es-toolkit';
import type { DevStorage } from './devStorage';
import { startPreviewMetro } from './expo';
import { createMetroProxy } from './previewMiddleware';
import { choosePort, type RegisterCleanup } from './runDevCommand';
import { startDevBackend } from './startDevBackend';

const METRO_POLL = { delay: 500, retries: 240 };

/** Requests the bundle once, so that the address is printed only when the page opens quickly. */
const buildBundle = async (metroUrl: string): Promise<void> => {
  const html = await (await retry(() => fetch(metroUrl), METRO_POLL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${metroUrl} names no bundle`);
  await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
};

/** Starts the backend and the browser preview, both on the loopback interface only. */
export const startPreview = async (storage: DevStorage, registerCleanup: RegisterCleanup): Promise<void> => {
  const publicUrl = `http://localhost:${await choosePort()}`;
  const metroPort = await getPort();
  const metroUrl = `http://127.0.0.1:${metroPort}`;
  startPreviewMetro(metroPort, registerCleanup);

  const middleware = [createMetroProxy(metroUrl)];
  await Promise.all([
    buildBundle(metroUrl),
    startDevBackend({ storage, host: '127.0.0.1', publicUrl, middleware, registerCleanup }).then(() =>
      console.log('Building the preview. The first build takes a minute or two.'),
    ),
  ]);

  console.log(`
Sameway is running. Open ${publicUrl} and tap Test rider or Test driver.
Each browser tab is a separate phone. Ctrl-C stops everything.
`);
};
