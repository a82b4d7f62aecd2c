import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test } from 'node:test';
import type { SharedTrip } from '@sameway/contracts';
import { Server } from 'socket.io';
import type { PageData } from './pageData';
import { watchTrip } from './watchTrip';

test('learns within 30 s that the trip has ended when the event was lost', async (context) => {
  let serverTrip: SharedTrip = {
    status: 'searching',
    version: 1,
    serverTime: new Date().toISOString(),
    driverFirstName: null,
    vehicle: null,
    position: null,
  };
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const socketServer = new Server(httpServer);
  socketServer.on('connection', (socket) => socket.emit('share:trip', serverTrip));
  context.after(() => socketServer.close());
  const socketNamespace = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  Object.assign(globalThis, { document: new EventTarget() });
  context.mock.timers.enable({ apis: ['setInterval'] });
  const statusEvents = new EventEmitter();
  watchTrip({ socketNamespace, trip: null } as PageData, ({ trip }) =>
    statusEvents.emit(trip?.status ?? 'unknown', trip),
  );
  await once(statusEvents, 'searching');

  serverTrip = { status: 'ended' };
  context.mock.timers.tick(30_000);

  assert.deepEqual(await once(statusEvents, 'ended'), [{ status: 'ended' }]);
});
