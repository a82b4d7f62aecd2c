import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type DatabaseProxy = {
  url: string;
  /** Closes every connection, and each new one, until `restore`. */
  cut: () => void;
  /** Silences every open connection for good, and each new one until `restore`, without closing any. */
  stall: () => void;
  restore: () => void;
  stop: () => void;
};

export const startDatabaseProxy = async (databaseUrl: string): Promise<DatabaseProxy> => {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'cut' | 'stalled' = 'forwarding';

  const forward = (source: Socket, destination: Socket): void => {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    if (state === 'forwarding') source.pipe(destination);
  };

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return void client.destroy();
    const upstream = connect({ ...target, noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  const cut = (): void => {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  };

  return {
    url: url.href,
    cut,
    stall: () => {
      state = 'stalled';
      for (const socket of sockets) socket.unpipe();
    },
    restore: () => (state = 'forwarding'),
    stop: () => {
      cut();
      server.close();
    },
  };
};
