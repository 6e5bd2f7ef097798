import { entriesOfType } from '@/core/entries/entry';
import { formatGlucose } from '@/core/glucose/units';
import { periodOfDays, shiftDay } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import type { MemberWeek } from '@/server/ai/client';
import type { Db } from '@/server/database/connect';
import { entriesInPeriod } from '@/server/entries/read';
import { listMedications } from '@/server/medicines/medications';
import { glucoseFigures } from '@/server/trends/glucose';
import { indicators } from '@/server/trends/indicators';

const MAX_FOODS = 40;
const MAX_WEIGHTS = 14;

/** All that the AI coach learns of a member: the 7 days up to `lastDay`, with no name and no notes. */
export async function weekOf(db: Db, member: UserRow, lastDay: string): Promise<MemberWeek> {
  const period = periodOfDays(shiftDay(lastDay, -6), lastDay, member.timezone);
  const { count, meanMgdl, inRangePercent } = await glucoseFigures(db, member.id, period);
  const { steps, sleepMinutes, vitals } = await indicators(db, member, period);
  const meals = entriesOfType(await entriesInPeriod(db, member.id, ['meal'], period), 'meal');
  return {
    conditions: member.conditions,
    goals: member.goals,
    lastDay,
    glucose: {
      readings: count,
      mean: meanMgdl === null ? null : formatGlucose(meanMgdl, member.glucoseUnit),
      inRangePercent: inRangePercent && Math.round(inRangePercent),
    },
    steps,
    sleepMinutes,
    weightsKg: vitals.weight.points.slice(-MAX_WEIGHTS).flatMap(({ numbers }) => numbers),
    foods: meals
      .flatMap(({ value }) => value.items)
      .slice(-MAX_FOODS)
      .map(({ name, carbsG }) => ({ name, carbsG })),
  };
}

export async function medicineNamesOf(db: Db, userId: string): Promise<string[]> {
  return (await listMedications(db, userId)).map(({ name }) => name);
}
