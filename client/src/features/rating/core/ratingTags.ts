import type { Role } from '@sameway/contracts';

const MIN_PRAISE_STARS = 4;

const TAGS_BY_RATER_ROLE: Record<Role, { praise: string[]; complaints: string[] }> = {
  rider: {
    praise: ['Clean car', 'Safe driving', 'Friendly', 'On time', 'Good route'],
    complaints: ['Unsafe driving', 'Dirty car', 'Unfriendly', 'Late pickup', 'Poor route'],
  },
  driver: {
    praise: ['Ready on time', 'Friendly', 'Respectful', 'Easy to find'],
    complaints: ['Kept me waiting', 'Rude', 'Left a mess', 'Hard to find'],
  },
};

export const listRatingTags = (raterRole: Role, stars: number): string[] => {
  const { praise, complaints } = TAGS_BY_RATER_ROLE[raterRole];
  return stars >= MIN_PRAISE_STARS ? praise : complaints;
};
