import { randomUUID } from 'node:crypto';
import type { Draft, Entry } from '@/core/entries/entry';
import type { GlucoseContext, VitalValue } from '@/core/entries/values';
import { roundTo } from '@/core/numbers';
import {
  atLocalTime,
  localDay,
  MINUTE_MS,
  periodOfDays,
  shiftDay,
  shiftInstant,
} from '@/core/time';
import { DEMO_DAYS, type Cast } from '@/dev/seed/cast';
import { mealsOn } from '@/dev/seed/meals';
import { sensorReadings } from '@/dev/seed/sensor';
import { vary } from '@/dev/seed/variety';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';
import { storeEntries } from '@/server/entries/save';

interface DemoDay {
  day: string;
  daysAgo: number;
  zone: string;
  at: (clockTime: string) => string;
  /** A whole number that differs by member, day and `what`. */
  some: (what: string, min: number, max: number) => number;
}

function byHand(draft: Draft): Entry {
  return { ...draft, id: randomUUID(), source: 'manual' };
}

function vital({ at }: DemoDay, value: VitalValue): Entry {
  return byHand({ type: 'vital', takenAt: at('07:10'), value });
}

function weight(on: DemoDay, nowKg: number, lostKg: number): Entry {
  const kg = nowKg + (lostKg * on.daysAgo) / DEMO_DAYS + on.some('weight', -3, 3) / 10;
  return vital(on, { kind: 'weight', numbers: [roundTo(kg, 1)] });
}

function sleep({ at, some }: DemoDay): Entry {
  const end = shiftInstant(at('06:20'), some('wake', 0, 40) * MINUTE_MS);
  return byHand({
    type: 'sleep',
    takenAt: end,
    value: { start: shiftInstant(end, -some('sleep', 360, 500) * MINUTE_MS), end },
  });
}

function deviceSteps({ day, at, some }: DemoDay, min: number, max: number): Entry {
  const value = { kind: 'steps', minutes: 0, steps: some('steps', min, max) };
  return {
    id: randomUUID(),
    type: 'activity',
    source: 'device',
    deviceRecordId: `steps:${day}`,
    takenAt: at('00:00'),
    value,
  };
}

function exercise({ at, some }: DemoDay, kind: string, stepsPerMinute: number): Entry {
  const minutes = some('minutes', 20, 55);
  return byHand({
    type: 'activity',
    takenAt: at('17:15'),
    value: { kind, minutes, steps: minutes * stepsPerMinute },
  });
}

function fingerStick(takenAt: string, mgdl: number, context: GlucoseContext): Entry {
  return byHand({ type: 'glucose', takenAt, value: { mgdl, context } });
}

function mayasDay(on: DemoDay): Entry[] {
  const meals = mealsOn(on.day, on.zone);
  // Every ten days a new sensor takes two hours to warm up.
  const isSensing = ({ takenAt }: Entry): boolean =>
    on.daysAgo % 10 !== 2 || takenAt < on.at('15:30') || takenAt > on.at('17:30');
  const entries = [
    ...sensorReadings(periodOfDays(on.day, on.day, on.zone), meals).filter(isSensing),
    ...meals.map(byHand),
    sleep(on),
    deviceSteps(on, 5200, 13_400),
  ];
  if (on.daysAgo % 3 === 1) entries.push(exercise(on, 'run', 0), weight(on, 66, 0.6));
  if (on.daysAgo === 88) entries.push(vital(on, { kind: 'hba1c', numbers: [7.1] }));
  if (on.daysAgo === 5) entries.push(vital(on, { kind: 'hba1c', numbers: [6.7] }));
  return entries;
}

function georgesDay(on: DemoDay): Entry[] {
  const { at, some, daysAgo } = on;
  const entries = [
    fingerStick(at('07:20'), some('fasting', 105, 145) + daysAgo / 5, 'fasting'),
    exercise(on, 'walk', 105),
  ];
  if (daysAgo % 2 === 1) {
    entries.push(
      fingerStick(at('20:30'), some('evening', 135, 215), 'post-meal'),
      weight(on, 89.4, 2.8),
    );
  }
  if (daysAgo % 5 === 1) {
    entries.push(
      vital(on, { kind: 'bp', numbers: [some('systolic', 124, 142), some('diastolic', 76, 88)] }),
      vital(on, { kind: 'heartRate', numbers: [some('pulse', 64, 78)] }),
    );
  }
  if (daysAgo === 2) {
    entries.push({ ...fingerStick(at('21:05'), 268, 'post-meal'), note: 'Birthday cake' });
  }
  if (daysAgo === 85) entries.push(vital(on, { kind: 'hba1c', numbers: [7.9] }));
  if (daysAgo === 4) entries.push(vital(on, { kind: 'hba1c', numbers: [7.2] }));
  return entries;
}

function priyasDay(on: DemoDay): Entry[] {
  const entries = [
    ...mealsOn(on.day, on.zone).map(byHand),
    sleep(on),
    deviceSteps(on, 3800, 10_500),
    weight(on, 71.8, 2.4),
  ];
  if (on.daysAgo % 4 === 1) entries.push(exercise(on, 'yoga', 0));
  return entries;
}

async function logDays(
  db: Db,
  member: UserRow,
  entriesOn: (on: DemoDay) => Entry[],
  now: Date,
): Promise<void> {
  const zone = member.timezone;
  for (let daysAgo = DEMO_DAYS - 1; daysAgo >= 0; daysAgo--) {
    const day = shiftDay(localDay(now, zone), -daysAgo);
    const entries = entriesOn({
      day,
      daysAgo,
      zone,
      at: (clockTime) => atLocalTime(day, clockTime, zone),
      some: (what, min, max) => Math.round(vary(`${member.name} ${day} ${what}`, min, max)),
    });
    await storeEntries(
      db,
      member.id,
      entries.filter((entry) => entry.takenAt <= now.toISOString()),
      now,
    );
  }
}

export async function seedLogs(db: Db, { maya, george, priya }: Cast, now: Date): Promise<void> {
  await Promise.all([
    logDays(db, maya, mayasDay, now),
    logDays(db, george, georgesDay, now),
    logDays(db, priya, priyasDay, now),
  ]);
}
