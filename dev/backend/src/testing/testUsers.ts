import { randomInt } from 'node:crypto';
import {
  SHARE_NAMESPACE,
  type Role,
  type ServerEventPayloads,
  type ShareEventPayloads,
  type VehicleInput,
} from '@sameway/contracts';
import type { Socket } from 'socket.io-client';
import { signIn, type SignedInClient } from '../api/signIn';
import { createSocket, openSocket, openUserSocket, type SocketClient } from '../api/socketClient';
import type { SmtpSink } from '../standIns/smtpSink';
import { recordEvents, type EventRecorder } from './eventRecorder';

export const TEST_VEHICLE: VehicleInput = {
  make: 'Toyota',
  model: 'Corolla',
  colour: 'White',
  plate: 'L-SW 482',
  class: 'economy',
};

export type TestSocket = SocketClient & EventRecorder<ServerEventPayloads>;
export type ShareViewer = EventRecorder<ShareEventPayloads> & { socket: Socket };

export type TestUser = SignedInClient & {
  id: string;
  phone: string;
  /** `baseUrl` selects another server on the same database. */
  connect: (baseUrl?: string) => Promise<TestSocket>;
};

type UserOptions = { displayName?: string; phone?: string };

export type TestUserFactory = {
  createRider: (options?: UserOptions) => Promise<TestUser>;
  createDriver: (options?: UserOptions & { vehicle?: Partial<VehicleInput> }) => Promise<TestUser>;
  connectShareViewer: (token: string) => Promise<ShareViewer>;
};

// Starts at random, so that test processes that share a database do not share numbers.
let nextSubscriberNumber = randomInt(10_000_000, 90_000_000);

export const createUniquePhone = (): string => `+49151${nextSubscriberNumber++}`;

export const createTestUserFactory = (
  baseUrl: string,
  smtpSink: SmtpSink,
): TestUserFactory & { closeSockets: () => void } => {
  const closeFunctions: (() => unknown)[] = [];

  const createUser = async (
    role: Role,
    { displayName = `Test ${role}`, phone = createUniquePhone() }: UserOptions,
    vehicle?: VehicleInput,
  ): Promise<TestUser> => {
    const client = await signIn({ baseUrl, smtpSink, phone, profile: { displayName, role }, vehicle });
    const connect = async (socketUrl = baseUrl): Promise<TestSocket> => {
      const socket = createSocket(socketUrl, () => client.getTokens().accessToken);
      const recorder = recordEvents<ServerEventPayloads>(socket);
      const socketClient = await openUserSocket(client, socket);
      closeFunctions.push(socketClient.close);
      return { ...socketClient, ...recorder };
    };
    return { ...client, id: client.user.id, phone: client.user.phone, connect };
  };

  return {
    createRider: (options = {}) => createUser('rider', options),
    createDriver: (options = {}) => createUser('driver', options, { ...TEST_VEHICLE, ...options.vehicle }),
    connectShareViewer: async (token) => {
      const socket = createSocket(baseUrl + SHARE_NAMESPACE, () => token);
      const recorder = recordEvents<ShareEventPayloads>(socket);
      closeFunctions.push(() => socket.close());
      await openSocket(socket);
      return { ...recorder, socket };
    },
    closeSockets: () => closeFunctions.forEach((close) => close()),
  };
};
