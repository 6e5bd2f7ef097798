import { inBatches } from '@/core/entries/batch';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@/core/time';
import { NOW } from '@/test/support/clock';
import { sensorReading } from '@/test/support/devices';
import { glucose, meal } from '@/test/support/entries';

export const daysAgo = (days) => shiftInstant(NOW, -days * DAY_MS);
export const lastDays = (days) => ({ from: daysAgo(days), to: NOW });
export const minutesAfter = (instant, minutes) => shiftInstant(instant, minutes * MINUTE_MS);

export function sensorTrace({ from, hours, everyMinutes = 15, mgdlAt = () => 120 }) {
  return Array.from({ length: (hours * 60) / everyMinutes }, (_, index) =>
    sensorReading(mgdlAt(index), minutesAfter(from, index * everyMinutes)),
  );
}

/** A meal with a finger-stick before it, one after an hour and one after two. */
export function testedMeal(name, takenAt, [before, midway, after]) {
  return [
    meal(name, 50, { takenAt }),
    glucose(before, { takenAt: minutesAfter(takenAt, -5) }),
    glucose(midway, { takenAt: minutesAfter(takenAt, 60) }),
    glucose(after, { takenAt: minutesAfter(takenAt, 120) }),
  ];
}

export async function memberWith(server, entries, fields = {}) {
  const member = await server.member(fields);
  for (const batch of inBatches(entries)) {
    expect((await member.log(...batch)).rejected).toEqual([]);
  }
  const trend = async (name, params) => (await member.get(`/v1/trends/${name}`, { params })).data;
  return { ...member, trend };
}
