import { ApiError, type ErrorCode } from '@sameway/contracts';
import { signIn, type SignedInClient, type SignInOptions } from '../api/signIn';
import { connectSocket, type SocketClient } from '../api/socketClient';
import type { Account } from './simulatedAccounts';

export type Connection = Pick<SignInOptions, 'baseUrl' | 'smtpSink'>;
export type Session = SignedInClient & SocketClient;

export const openSession = async (connection: Connection, account: Account): Promise<Session> => {
  const client = await signIn({ ...connection, ...account });
  return { ...client, ...(await connectSocket(client)) };
};

/** Resolves to null when the server refuses `request` with one of `codes`. */
export const ignoreRefusals = async <Result>(
  request: Promise<Result>,
  codes: ErrorCode[],
): Promise<Result | null> => {
  try {
    return await request;
  } catch (error) {
    if (error instanceof ApiError && codes.includes(error.code)) return null;
    throw error;
  }
};
