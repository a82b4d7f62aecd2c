export type ShareLinkRecord = {
  token: string;
  rideId: string;
  contactId: string | null;
  createdAt: Date;
  revoked: boolean;
};

export type ShareLinkRepository = {
  insert: (link: ShareLinkRecord) => Promise<void>;
  findByToken: (token: string) => Promise<ShareLinkRecord | null>;
  /** Oldest first. */
  listUnrevoked: (rideId: string) => Promise<ShareLinkRecord[]>;
  revoke: (tokens: string[]) => Promise<void>;
};
