import { z } from 'zod';

export const idSchema = z.uuid();
export const timestampSchema = z.iso.datetime();

/** A client-generated idempotency key. */
export const clientIdSchema = z.string().regex(/^[\w.:-]{1,64}$/);

/** An amount in major currency units, such as 12.4 for €12.40. */
export const amountSchema = z.number();

export const countCodePoints = (text: string): number => Array.from(text).length;

// PostgreSQL cannot store U+0000 or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN =
  /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

/** Trimmed text whose length is counted in code points. Forms show the messages to the user. */
export const createTextSchema = (maxLength: number, emptyMessage?: string): z.ZodString =>
  z
    .string()
    .trim()
    .min(emptyMessage === undefined ? 0 : 1, emptyMessage)
    .refine((text) => countCodePoints(text) <= maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Remove the unsupported character');

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const createPageSchema = <Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

export const idParamsSchema = z.object({ id: idSchema });
export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });
