import { randomUUID } from 'node:crypto';
import type { Entry } from '@/core/entries/entry';
import type { MedicationFields } from '@/core/medicines/medication';
import { scheduledDoses, type ScheduledDose } from '@/core/medicines/schedule';
import { atLocalTime, eachDay, localDay, MINUTE_MS, shiftDay, shiftInstant } from '@/core/time';
import { DEMO_DAYS, type Cast } from '@/dev/seed/cast';
import { vary } from '@/dev/seed/variety';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';
import { storeEntries } from '@/server/entries/save';
import { saveMedication } from '@/server/medicines/medications';

function daily(name: string, dose: string, ...schedule: string[]): MedicationFields {
  return { name, dose, schedule, frequency: 'daily', weekdays: [], active: true };
}

/** Of a hundred doses, about six are missed and three skipped. */
function markOf({ medication: { id, name, dose }, due, at }: ScheduledDose): Entry[] {
  const luck = vary(`${name} ${due}`, 0, 100);
  if (luck < 6) return [];
  const takenAt = shiftInstant(at, Math.round(luck / 4) * MINUTE_MS);
  const status = luck < 9 ? 'skipped' : 'taken';
  return [
    {
      id: randomUUID(),
      type: 'medicine',
      source: 'manual',
      takenAt,
      value: { medicationId: id, name, dose, due, status },
    },
  ];
}

async function prescribe(
  db: Db,
  member: UserRow,
  medicines: MedicationFields[],
  now: Date,
): Promise<void> {
  const zone = member.timezone;
  const today = localDay(now, zone);
  const firstDay = shiftDay(today, 1 - DEMO_DAYS);
  const added = new Date(atLocalTime(firstDay, '00:00', zone));
  for (const fields of medicines) {
    const medication = await saveMedication(db, member.id, { ...fields, id: randomUUID() }, added);
    const marks = scheduledDoses(medication, eachDay(firstDay, today), zone).flatMap(markOf);
    await storeEntries(
      db,
      member.id,
      marks.filter(({ takenAt }) => takenAt <= now.toISOString()),
      now,
    );
  }
}

export async function seedMedicines(
  db: Db,
  { maya, george, priya }: Cast,
  now: Date,
): Promise<void> {
  await prescribe(
    db,
    maya,
    [
      daily('Insulin glargine', '18 units', '22:00'),
      { ...daily('Insulin aspart', '5 units'), frequency: 'asNeeded' },
    ],
    now,
  );
  await prescribe(
    db,
    george,
    [
      daily('Metformin', '1,000 mg', '08:00', '19:00'),
      daily('Ramipril', '5 mg', '08:00'),
      { ...daily('Semaglutide', '0.5 mg', '09:00'), frequency: 'weekdays', weekdays: ['sun'] },
    ],
    now,
  );
  await prescribe(db, priya, [daily('Metformin', '500 mg', '19:00')], now);
}
