import { FREE_MESSAGES_A_DAY, type Allowance } from '@/core/aiCoach/exchange';
import { HOUR_MS, localDay, MINUTE_MS, periodOfDays, shiftInstant } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import { planOf } from '@/server/billing/plan';
import type { Db } from '@/server/database/connect';

/** A message still unanswered after this long was lost with its server. */
export const ABANDONED_AFTER_MS = MINUTE_MS;

/** The day on which clocks go forward. */
const SHORTEST_DAY_MS = 23 * HOUR_MS;

/**
 * Null with Premium. A day's end is set by its first message, and falls a whole day after the
 * last one's, so that no change of time zone brings more messages.
 */
export async function allowanceOf(db: Db, member: UserRow, now: Date): Promise<Allowance | null> {
  if ((await planOf(db, member.id, now)) === 'premium') return null;

  const latest = await db
    .selectFrom('aiExchanges')
    .select(({ fn }) => ['countsUntil', fn.countAll<number>().as('used')])
    .where('userId', '=', member.id)
    .where('countsUntil', 'is not', null)
    .where((is) =>
      is('reply', 'is not', null).or('sentAt', '>', shiftInstant(now, -ABANDONED_AFTER_MS)),
    )
    .groupBy('countsUntil')
    .orderBy('countsUntil', 'desc')
    .limit(1)
    .$narrowType<{ countsUntil: string }>()
    .executeTakeFirst();
  if (latest && latest.countsUntil > now.toISOString()) {
    return { left: Math.max(0, FREE_MESSAGES_A_DAY - latest.used), renewsAt: latest.countsUntil };
  }

  const today = localDay(now, member.timezone);
  const midnight = periodOfDays(today, today, member.timezone).to;
  const earliest = latest ? shiftInstant(latest.countsUntil, SHORTEST_DAY_MS) : midnight;
  return { left: FREE_MESSAGES_A_DAY, renewsAt: earliest > midnight ? earliest : midnight };
}
