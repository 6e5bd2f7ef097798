import { sql } from 'kysely';
import { IN_RANGE_UP_TO_MGDL, LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import { msBetween, type Period } from '@/core/time';
import type { GlucoseTrend, Point } from '@/core/trends/trend';
import type { Db } from '@/server/database/connect';

const BUCKET_COUNT = 120;

export async function glucoseTrend(
  db: Db,
  userId: string,
  { from, to }: Period,
): Promise<GlucoseTrend> {
  const readings = db
    .selectFrom('entries')
    .where('userId', '=', userId)
    .where('type', '=', 'glucose')
    .where('takenAt', '>=', from)
    .where('takenAt', '<', to);

  const figures = await readings
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number | null>`avg(mgdl)`.as('meanMgdl'),
      sql<
        number | null
      >`100 * avg((mgdl between ${LOW_BELOW_MGDL} and ${IN_RANGE_UP_TO_MGDL})::int)`.as(
        'inRangePercent',
      ),
      sql<number | null>`100 * stddev_samp(mgdl) / avg(mgdl)`.as('cvPercent'),
    ])
    .executeTakeFirstOrThrow();

  // Each bucket keeps its lowest and highest reading, so thinning hides neither a low nor a peak.
  const bucket = sql`date_bin(${`${Math.ceil(msBetween(from, to) / BUCKET_COUNT)} ms`}, taken_at, ${from})`;
  const { rows: points } = await sql<Point>`
    with bucketed as ${readings.select(['takenAt as at', 'mgdl as value', bucket.as('bucket')])}
    (select distinct on (bucket) at, value from bucketed order by bucket, value)
    union
    (select distinct on (bucket) at, value from bucketed order by bucket, value desc)
    order by at
  `.execute(db);

  return { ...figures, points };
}
