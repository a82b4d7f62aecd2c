import { z } from 'zod';
import { createTextSchema } from './primitives';

export const RATING_WINDOW_MS = 7 * 24 * 3_600_000;
export const MAX_RATING_COMMENT_LENGTH = 300;

export const ratingInputSchema = z.object({
  stars: z.number().int().min(1).max(5),
  tags: z.array(createTextSchema(40, 'Choose a tag')).max(8).optional(),
  comment: createTextSchema(MAX_RATING_COMMENT_LENGTH).optional(),
});
export type RatingInput = z.infer<typeof ratingInputSchema>;

export const ratingSchema = z.object({
  stars: z.number(),
  tags: z.array(z.string()),
  comment: z.string().nullable(),
});
export type Rating = z.infer<typeof ratingSchema>;
