import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import type { DraftOf } from '@/core/entries/entry';
import { episodesOf } from '@/core/glucose/episodes';
import { LOW_BELOW_MGDL, VERY_LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import { localClockTime, msBetween, type Period } from '@/core/time';
import type { DoctorReport, Lows } from '@/core/trends/report';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';
import { adherenceTrend } from '@/server/medicines/adherence';
import { listMedications } from '@/server/medicines/medications';
import { glucoseTrend } from '@/server/trends/glucoseTrend';
import { vitalsOf } from '@/server/trends/indicators';
import { readingsIn, readingsOf } from '@/server/trends/readings';
import { typicalDay } from '@/server/trends/typicalDay';

const MAX_LISTED_LOWS = 6;
const NIGHT_ENDS = '06:00';

async function lowsOf(db: Db, { id, timezone }: Person, period: Period): Promise<Lows> {
  // The index alone finds the lows, so that only their rows are read from the table.
  const lowTimes = sql`select taken_at from ${readingsIn(id, period)} and mgdl < ${LOW_BELOW_MGDL}`;
  const { rows } = await sql<DraftOf<'glucose'>>`
    select type, taken_at, value from ${readingsOf(id)}
      and taken_at = any(array(${lowTimes})) and mgdl < ${LOW_BELOW_MGDL}
    order by taken_at
  `.execute(db);
  const lows = episodesOf(rows).sort((a, b) => a.worst.mgdl - b.worst.mgdl);
  return {
    count: lows.length,
    veryLowCount: lows.filter(({ worst }) => worst.mgdl < VERY_LOW_BELOW_MGDL).length,
    nightCount: lows.filter(({ firstAt }) => localClockTime(firstAt, timezone) < NIGHT_ENDS).length,
    lowest: lows.slice(0, MAX_LISTED_LOWS).sort((a, b) => msBetween(b.firstAt, a.firstAt)),
  };
}

export async function doctorReport(
  db: Db,
  member: UserRow,
  period: Period,
  now: Date,
): Promise<DoctorReport> {
  const [glucose, day, lows, vitals, medications, adherence] = await Promise.all([
    glucoseTrend(db, member, period, now),
    typicalDay(db, member, period),
    lowsOf(db, member, period),
    vitalsOf(db, member.id, period),
    listMedications(db, member.id),
    adherenceTrend(db, member, period, now),
  ]);
  return {
    birthYear: member.birthYear,
    glucose,
    typicalDay: day,
    lows,
    vitals,
    medications: medications.filter((medication) => medication.active),
    adherence,
  };
}
