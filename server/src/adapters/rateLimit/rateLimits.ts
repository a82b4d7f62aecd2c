/** At most `points` calls in a window of `duration` seconds. */
export type RateLimit = { points: number; duration: number };

export const DEFAULT_RATE_LIMITS = {
  codeRequestsPerPhone: { points: 5, duration: 900 },
  // The limits per address are wide, because a mobile carrier puts many users behind one address.
  codeRequestsPerAddress: { points: 200, duration: 900 },
  codeChecksPerAddress: { points: 600, duration: 900 },
  publicRequestsPerAddress: { points: 6_000, duration: 60 },
  requestsPerUser: { points: 300, duration: 10 },
  quotesPerUser: { points: 60, duration: 60 },
  positionUploadsPerUser: { points: 50, duration: 10 },
  photoUploadsPerUser: { points: 20, duration: 600 },
  exportsPerUser: { points: 10, duration: 600 },
  socketConnectionsPerUser: { points: 60, duration: 60 },
  positionEventsPerUser: { points: 200, duration: 10 },
  chatMessagesPerUser: { points: 30, duration: 10 },
  otherEventsPerUser: { points: 100, duration: 10 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
