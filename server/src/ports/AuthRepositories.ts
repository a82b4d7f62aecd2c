export type SignInCodeRecord = {
  phone: string;
  /** Null once the code is used or the number is locked. */
  codeHash: string | null;
  expiresAt: Date | null;
  failureCount: number;
  lockedUntil: Date | null;
  updatedAt: Date;
};

export type SignInCodeRepository = {
  findByPhone: (phone: string) => Promise<SignInCodeRecord | null>;
  /** Holds the number's row until the transaction ends, creating one without a code if there is none. */
  lockByPhone: (phone: string, now: Date) => Promise<SignInCodeRecord>;
  /** Replaces the row that `lockByPhone` returned. */
  update: (record: SignInCodeRecord) => Promise<void>;
  remove: (phone: string) => Promise<void>;
  removeUpdatedBefore: (cutoff: Date) => Promise<void>;
};

export type SessionRecord = {
  id: string;
  userId: string;
  /** The number of times that the refresh token has rotated. */
  generation: number;
  createdAt: Date;
  expiresAt: Date;
};

export type SessionRepository = {
  findById: (id: string) => Promise<SessionRecord | null>;
  listByUser: (userId: string) => Promise<SessionRecord[]>;
  /** The members of `ids` that name no session. */
  listMissingIds: (ids: string[]) => Promise<string[]>;
  insert: (session: SessionRecord) => Promise<void>;
  /** Does nothing unless `generation` is higher than the stored one. */
  advanceGeneration: (id: string, generation: number, expiresAt: Date) => Promise<void>;
  remove: (id: string) => Promise<void>;
  removeByUser: (userId: string) => Promise<void>;
  removeExpired: (now: Date) => Promise<void>;
};
