import type { ClientEventName, ErrorBody, ServerEventName, ServerEventPayloads } from '@sameway/contracts';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';

export type ScriptedSocketServer = {
  url: string;
  /** The token of each handshake, oldest first. */
  handshakeTokens: unknown[];
  receivedEvents: { name: string; payload: unknown }[];
  /** Returns the refusal for a handshake's token, or null to accept it. */
  checkToken: (token: unknown) => ErrorBody | null;
  /** An event without an entry is never acknowledged. */
  acknowledgements: Partial<Record<ClientEventName, object>>;
  sendEvent: <Name extends ServerEventName>(name: Name, payload: ServerEventPayloads[Name]) => void;
  /** Ends each connection with a disconnect packet, after which Socket.IO clients do not reconnect. */
  disconnectClients: () => void;
  /** Closes each transport, as a network failure would. */
  dropConnections: () => void;
  stop: () => Promise<void>;
};

/** A Socket.IO server without rules: it emits whatever a test tells it to, in that order. */
export const startScriptedSocketServer = async (): Promise<ScriptedSocketServer> => {
  const httpServer = createServer();
  const io = new Server(httpServer, { transports: ['websocket'] });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const server: ScriptedSocketServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    handshakeTokens: [],
    receivedEvents: [],
    checkToken: () => null,
    acknowledgements: {},
    sendEvent: (name, payload) => void io.emit(name, payload),
    disconnectClients: () => io.disconnectSockets(),
    dropConnections: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
    stop: () => io.close(),
  };

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    server.handshakeTokens.push(token);
    const refusal = server.checkToken(token);
    next(refusal ? Object.assign(new Error(refusal.message), { data: refusal }) : undefined);
  });

  io.on('connection', (socket) => {
    socket.onAny((name: ClientEventName, payload: unknown, acknowledge: (result: object) => void) => {
      server.receivedEvents.push({ name, payload });
      const acknowledgement = server.acknowledgements[name];
      if (acknowledgement) acknowledge(acknowledgement);
    });
  });

  return server;
};
