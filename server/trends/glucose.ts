import { sql } from 'kysely';
import {
  IN_RANGE_UP_TO_MGDL,
  LOW_BELOW_MGDL,
  VERY_HIGH_ABOVE_MGDL,
  VERY_LOW_BELOW_MGDL,
} from '@/core/glucose/ranges';
import type { Period } from '@/core/time';
import type { GlucoseFigures, RangeCounts } from '@/core/trends/glucose';
import type { Db } from '@/server/database/connect';
import { readingsIn } from '@/server/trends/readings';

export async function glucoseFigures(
  db: Db,
  userId: string,
  period: Period,
): Promise<GlucoseFigures> {
  type Row = Pick<GlucoseFigures, 'count' | 'meanMgdl' | 'cvPercent'> & RangeCounts;
  const figures = sql<Row>`(
    select count(*), avg(mgdl) as mean_mgdl, 100 * stddev_samp(mgdl) / avg(mgdl) as cv_percent,
      count(*) filter (where mgdl < ${VERY_LOW_BELOW_MGDL}) as very_low,
      count(*) filter (where mgdl < ${LOW_BELOW_MGDL} and mgdl >= ${VERY_LOW_BELOW_MGDL}) as low,
      count(*) filter (where mgdl between ${LOW_BELOW_MGDL} and ${IN_RANGE_UP_TO_MGDL}) as in_range,
      count(*) filter (where mgdl > ${IN_RANGE_UP_TO_MGDL} and mgdl <= ${VERY_HIGH_ABOVE_MGDL}) as high,
      count(*) filter (where mgdl > ${VERY_HIGH_ABOVE_MGDL}) as very_high
    from ${readingsIn(userId, period)}
  )`;
  const { count, meanMgdl, cvPercent, ...rangeCounts } = await db
    .selectFrom(figures.as('figures'))
    .selectAll()
    .executeTakeFirstOrThrow();
  const inRangePercent = count > 0 ? (100 * rangeCounts.inRange) / count : null;
  return { count, meanMgdl, inRangePercent, cvPercent, rangeCounts };
}
