import { sql, type RawBuilder } from 'kysely';
import type { Period } from '@/core/time';

/** Goes after `from`. A query of only time, level and source is answered by the index alone. */
export function readingsOf(userId: string): RawBuilder<unknown> {
  return sql`entries where user_id = ${userId} and type = 'glucose'`;
}

export function readingsIn(userId: string, { from, to }: Period): RawBuilder<unknown> {
  return sql`${readingsOf(userId)} and taken_at >= ${from} and taken_at < ${to}`;
}

/** Goes after `from`: a row of `start`, `finish` and `place` between each bound and the next. */
export function spansBetween(bounds: string[]): RawBuilder<unknown> {
  return sql`
    unnest(${bounds.slice(0, -1)}::timestamptz[], ${bounds.slice(1)}::timestamptz[])
    with ordinality as spans (start, finish, place)`;
}
