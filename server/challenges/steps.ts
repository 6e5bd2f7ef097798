import { isFrozen } from '@/core/challenges/schedule';
import { entriesOfType, type Entry } from '@/core/entries/entry';
import { stepDayOf, stepsByDay } from '@/core/entries/steps';
import { eachDay, localDay, periodOfDays, shiftDay } from '@/core/time';
import { participations, type Participation } from '@/server/challenges/participations';
import { updateTotal } from '@/server/challenges/totals';
import type { Db } from '@/server/database/connect';
import type { EntryChanges } from '@/server/entries/changes';
import { entriesOf } from '@/server/entries/read';
import { reviewBigDays } from '@/server/moderation/bigDays';

/** Stored but not counted. Members east of an admin who moves the end are already living them. */
const SPARE_DAYS = 2;
/** Past the time for late syncs in every zone. */
const SURELY_FROZEN_AFTER_DAYS = 7;

function storedDays({ start, end }: Participation): string[] {
  return eachDay(start, shiftDay(end, SPARE_DAYS));
}

/** A device's total belongs to the day in its id, whatever its time, so it is looked up by both. */
function activitiesOn(
  db: Db,
  { userId, zone }: Participation,
  first: string,
  last: string,
): Promise<Entry[]> {
  const { from, to } = periodOfDays(first, last, zone);
  const totals = entriesOf(db, userId)
    .where('deviceRecordId', '>=', `steps:${first}`)
    .where('deviceRecordId', '<=', `steps:${last}`);
  return entriesOf(db, userId)
    .where('type', '=', 'activity')
    .where('takenAt', '>=', from)
    .where('takenAt', '<', to)
    .union(totals)
    .execute();
}

/** Counts days afresh from the entries, so that no order of changes can leave a total wrong. */
export async function recountSteps(
  trx: Db,
  participation: Participation,
  now: Date,
  days: string[] = storedDays(participation),
): Promise<void> {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return;

  const { userId, challengeId, zone } = participation;
  const activities = await activitiesOn(trx, participation, first, last);
  const steps = stepsByDay(activities, zone);
  const origins = originsByDay(activities, zone);
  const walked = days.flatMap((day) => {
    const found = steps.get(day);
    return found ? { userId, challengeId, day, ...found, origin: origins.get(day) ?? null } : [];
  });
  const idle = days.filter((day) => !steps.has(day));

  if (walked.length > 0) {
    await trx
      .insertInto('challengeDays')
      .values(walked)
      .onConflict((conflict) =>
        conflict.columns(['userId', 'challengeId', 'day']).doUpdateSet(({ ref }) => ({
          device: ref('excluded.device'),
          byHand: ref('excluded.byHand'),
          origin: ref('excluded.origin'),
        })),
      )
      .execute();
  }
  // Emptied and not deleted, so that a strike stands if the steps come back.
  if (idle.length > 0) {
    await trx
      .updateTable('challengeDays')
      .set({ device: 0, byHand: 0, origin: null })
      .where('userId', '=', userId)
      .where('challengeId', '=', challengeId)
      .where('day', 'in', idle)
      .execute();
  }
  await updateTotal(trx, participation);
  await reviewBigDays(trx, participation, now);
}

/** The app that wrote each day's largest device record, which is the one that counts. */
function originsByDay(entries: Entry[], zone: string): Map<string, Entry['origin']> {
  const smallestFirst = entriesOfType(entries, 'activity')
    .filter(({ source }) => source === 'device')
    .sort((a, b) => a.value.steps - b.value.steps);
  return new Map(smallestFirst.map((entry) => [stepDayOf(entry, zone), entry.origin]));
}

export async function updateChallengeTotals(
  trx: Db,
  userId: string,
  { added, removed }: EntryChanges,
  now: Date,
): Promise<void> {
  const changed = entriesOfType([...added, ...removed], 'activity');
  if (changed.length === 0) return;

  const joined = await participations(trx)
    .where('userId', '=', userId)
    .where('hasLeft', '=', false)
    .where('kind', '=', 'steps')
    .where('end', '>', shiftDay(localDay(now, 'UTC'), -SURELY_FROZEN_AFTER_DAYS))
    .execute();
  for (const participation of joined) {
    if (isFrozen(participation, participation.zone, now)) continue;
    const touched = new Set(changed.map((entry) => stepDayOf(entry, participation.zone)));
    await recountSteps(
      trx,
      participation,
      now,
      storedDays(participation).filter((day) => touched.has(day)),
    );
  }
}
