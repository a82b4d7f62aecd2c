import type { Rating } from '@sameway/contracts';

export type RatingRecord = Rating & { rideId: string; raterId: string; rateeId: string; createdAt: Date };

export type RatingRepository = {
  insert: (rating: RatingRecord) => Promise<void>;
  list: (raterIds: string[], rideIds: string[]) => Promise<RatingRecord[]>;
  summarizeByRatee: (rateeId: string) => Promise<{ ratingAvg: number; ratingCount: number }>;
};
