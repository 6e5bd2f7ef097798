import { DAY_MS, HOUR_MS, instantSchema, msBetween } from '@/core/time';
import { memberQuerySchema } from '@/server/coaches/access';

const MAX_TREND_DAYS = 366;

// The extra hour is the one that a clock change can add.
const MAX_PERIOD_MS = MAX_TREND_DAYS * DAY_MS + HOUR_MS;

export const trendQuerySchema = memberQuerySchema
  .extend({ from: instantSchema, to: instantSchema })
  .refine(({ from, to }) => from < to, 'The period must end after it starts.')
  .refine(
    ({ from, to }) => msBetween(from, to) <= MAX_PERIOD_MS,
    `A trend covers at most ${MAX_TREND_DAYS} days.`,
  );
