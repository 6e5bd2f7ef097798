import { randomUUID } from 'node:crypto';
import { clock } from '@/test/support/clock';

function entry(type, value, fields) {
  return {
    id: randomUUID(),
    type,
    takenAt: clock.now().toISOString(),
    source: 'manual',
    value,
    ...fields,
  };
}

export const glucose = (mgdl, { context = 'random', ...fields } = {}) =>
  entry('glucose', { mgdl, context }, fields);

export const vital = (kind, numbers, fields = {}) => entry('vital', { kind, numbers }, fields);

export const weight = (kg, fields = {}) => vital('weight', [kg], fields);

export const walk = (steps, { minutes = 30, ...fields } = {}) =>
  entry('activity', { kind: 'walk', minutes, steps }, fields);

export const deviceSteps = (day, steps, fields = {}) =>
  entry(
    'activity',
    { kind: 'steps', minutes: 0, steps },
    {
      source: 'device',
      deviceRecordId: `steps:${day}`,
      takenAt: `${day}T00:00:00.000Z`,
      ...fields,
    },
  );

export const sleep = (start, end, fields = {}) =>
  entry('sleep', { start, end }, { takenAt: end, ...fields });

export const meal = (name, carbsG, fields = {}) =>
  entry('meal', { items: [{ name, grams: 200, carbsG, kcal: 300 }] }, fields);
