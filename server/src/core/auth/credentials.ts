import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

export type AccessClaims = { userId: string; sessionId: string; expiresAtMs: number };
type RefreshClaims = { sessionId: string; generation: number };

/** Everything that is derived from AUTH_SECRET. A `read` method returns null for a token that is not valid. */
export type Credentials = {
  hashCode: (phone: string, code: string) => string;
  createAccessToken: (claims: AccessClaims) => Promise<string>;
  readAccessToken: (token: string, now: Date) => Promise<AccessClaims | null>;
  createRefreshToken: (claims: RefreshClaims) => string;
  readRefreshToken: (token: string) => RefreshClaims | null;
};

export const isEqualInConstantTime = (first: string, second: string): boolean => {
  const [firstBytes, secondBytes] = [Buffer.from(first), Buffer.from(second)];
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
};

export const createCredentials = (authSecret: string): Credentials => {
  const sign = (text: string): string => createHmac('sha256', authSecret).update(text).digest('base64url');
  const accessTokenKey = createSecretKey(sign('access-token'), 'base64url');

  const createRefreshToken = ({ sessionId, generation }: RefreshClaims): string =>
    `${sessionId}.${generation}.${sign(`refresh-token:${sessionId}:${generation}`)}`;

  return {
    hashCode: (phone, code) => sign(`sign-in-code:${phone}:${code}`),
    createAccessToken: ({ userId, sessionId, expiresAtMs }) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(new Date(expiresAtMs))
        .sign(accessTokenKey),
    readAccessToken: async (token, now) => {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
          token,
          accessTokenKey,
          {
            algorithms: ['HS256'],
            currentDate: now,
          },
        );
        return { userId: payload.sub, sessionId: payload.sid, expiresAtMs: payload.exp * 1_000 };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
    createRefreshToken,
    readRefreshToken: (token) => {
      const [sessionId = '', generation] = token.split('.');
      const claims = { sessionId, generation: Number(generation) };
      return isEqualInConstantTime(token, createRefreshToken(claims)) ? claims : null;
    },
  };
};
