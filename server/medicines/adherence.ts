import type { Person } from '@/core/accounts/user';
import { adherenceOf, type Adherence } from '@/core/medicines/adherence';
import { dosesBetween, LATEST_MARK_DAYS } from '@/core/medicines/doses';
import { DAY_MS, localDay, shiftInstant, type Period } from '@/core/time';
import type { Db } from '@/server/database/connect';
import { entriesInPeriod } from '@/server/entries/read';

export async function adherenceTrend(
  db: Db,
  { id, timezone: zone }: Person,
  { from, to }: Period,
  now: Date,
): Promise<Adherence> {
  const [medications, entries] = await Promise.all([
    db.selectFrom('medications').selectAll().where('userId', '=', id).execute(),
    // A dose inside the period can be marked outside it.
    entriesInPeriod(db, id, ['medicine'], {
      from: shiftInstant(from, -DAY_MS),
      to: shiftInstant(to, LATEST_MARK_DAYS * DAY_MS),
    }),
  ]);
  const doses = dosesBetween(localDay(from, zone), localDay(to, zone), {
    medications,
    entries,
    zone,
  });
  return adherenceOf(
    doses.filter(({ at }) => at >= from && at < to),
    now,
  );
}
