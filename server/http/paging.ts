import { z } from 'zod';
import { instantSchema } from '@/core/time';

/** A place in a list ordered by time. The id breaks ties, so no row is repeated or skipped. */
export interface Cursor {
  at: string;
  id: string;
}

const cursorSchema = z
  .string()
  .transform((text) => {
    const [at, id] = text.split('_');
    return { at, id };
  })
  .pipe(
    z.custom<Cursor>(
      (place) => z.object({ at: instantSchema, id: z.guid() }).safeParse(place).success,
      'That page marker is not one of ours.',
    ),
  );

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(50),
  cursor: cursorSchema.optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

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
