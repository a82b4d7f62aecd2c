import { ApiError, idSchema } from '@sameway/contracts';
import { z } from 'zod';
import type { PageQuery } from '../../ports/RideRepository';

const PAGE_SIZE = 25;

const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), idSchema]);

export const parsePageQuery = (cursor: string | undefined): PageQuery => {
  if (cursor === undefined) return { cursor: null, limit: PAGE_SIZE };
  const parts = cursorPartsSchema.safeParse(cursor.split('_'));
  if (!parts.success) throw new ApiError('invalid_request', 'cursor must be a nextCursor of this route');
  const [timeMs, id] = parts.data;
  return { cursor: { time: new Date(Number(timeMs)), id }, limit: PAGE_SIZE };
};

export const buildNextCursor = <Row extends { id: string }>(
  rows: Row[],
  getTime: (row: Row) => Date,
): string | null => {
  const lastOfFullPage = rows[PAGE_SIZE - 1];
  return lastOfFullPage ? `${getTime(lastOfFullPage).getTime()}_${lastOfFullPage.id}` : null;
};
