import { z } from 'zod';
import { instantSchema } from '@/core/time';
import { idSchema } from '@/server/http/api';

/** A place in a list ordered by time. The id breaks ties, so no row is repeated or skipped. */
export interface Cursor {
  at: string;
  id: string;
}

const placeSchema = z.object({ at: instantSchema, id: idSchema });

const cursorSchema = z
  .string()
  .transform((text) => {
    const [at, id] = text.split('_');
    return placeSchema.safeParse({ at, id }).data;
  })
  .pipe(z.custom<Cursor>(Boolean, 'That page marker is not one of ours.'));

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(50),
  cursor: cursorSchema.optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const nextSchema = z
  .string()
  .nullable()
  .describe('The cursor of the next page, or null on the last');

export interface Page<Row> {
  rows: Row[];
  next: string | null;
}

/** Give it `limit + 1` rows: the extra one only shows that another page exists. */
export function toPage<Row>(
  fetched: Row[],
  limit: number,
  placeOf: (row: Row) => Cursor,
): Page<Row> {
  const rows = fetched.slice(0, limit);
  const last = rows.at(-1);
  if (fetched.length <= limit || !last) return { rows, next: null };
  const { at, id } = placeOf(last);
  return { rows, next: `${at}_${id}` };
}
