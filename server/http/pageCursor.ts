import { idSchema, instantSchema } from '@domain/contracts/common';
import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

const SEPARATOR = '_';

/** The last row of a page, in a list ordered by time and then id, both descending. */
export interface PageCursor {
  at: Date;
  id: string;
}

const encodedCursorSchema = z
  .string()
  .transform((cursor): unknown => Buffer.from(cursor, 'base64url').toString().split(SEPARATOR))
  .pipe(z.tuple([instantSchema, idSchema]))
  .transform(([at, id]): PageCursor => ({ at: new Date(at), id }));

/** A missing or empty `cursor` selects the first page. */
export const pageCursorSchema = z
  .string()
  .transform((cursor) => cursor || undefined)
  .pipe(encodedCursorSchema.optional())
  .meta({ type: 'string' })
  .optional();

export function encodePageCursor({ at, id }: PageCursor): string {
  return Buffer.from(`${at.toISOString()}${SEPARATOR}${id}`).toString('base64url');
}

/** Matches the rows that follow `cursor`, or every row if there is none. */
export function matchRowsAfter(
  cursor: PageCursor | undefined,
  columns: { at: Column; id: Column }
): SQL | undefined {
  return cursor && sql`(${columns.at}, ${columns.id}) < (${cursor.at.toISOString()}, ${cursor.id})`;
}
