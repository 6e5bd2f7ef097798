import type { Draft, EntryType } from '@/core/entries/entry';
import { glucoseUnitSchema, toMgdl, type GlucoseUnit } from '@/core/glucose/units';
import { readCount, readDecimal, roundTo } from '@/core/numbers';
import type { Clause } from '@/core/phrases/clauses';
import { readMoment, readNight } from '@/core/phrases/times';

const KG_PER_LB = 0.453_592_37;

export interface PhraseSetting {
  /** When it was typed or said. */
  now: Date;
  zone: string;
  glucoseUnit: GlucoseUnit;
  /** The type that the member selected, if any. */
  type?: EntryType;
}

export function glucoseUnitOf({ unit }: Clause, { glucoseUnit }: PhraseSetting): GlucoseUnit {
  return unit ? glucoseUnitSchema.parse(unit) : glucoseUnit;
}

/** What a clause says, not yet checked against the ranges. Undefined if any of it is unclear. */
export function toDraft(clause: Clause, setting: PhraseSetting): Draft | undefined {
  const {
    topic,
    figure = '0',
    unit,
    pressure,
    context = 'random',
    activity = 'steps',
    minutes = 0,
  } = clause;
  if (topic === 'sleep') {
    const night = readNight(clause, setting.now, setting.zone);
    return night && { type: 'sleep', takenAt: night.end, value: night };
  }

  const takenAt = readMoment(clause, setting.now, setting.zone);
  const amount = topic === 'activity' ? readCount(figure) : readDecimal(figure);
  if (!takenAt || amount === null) return undefined;
  switch (topic) {
    case 'glucose': {
      const glucoseUnit = glucoseUnitOf(clause, setting);
      // No meter shows hundredths of a mg/dL, so "110,95" may be two readings.
      if (glucoseUnit === 'mg/dL' && /,\d\d/.test(figure)) return undefined;
      return { type: 'glucose', takenAt, value: { mgdl: toMgdl(amount, glucoseUnit), context } };
    }
    case 'activity':
      return { type: 'activity', takenAt, value: { kind: activity, minutes, steps: amount } };
    case 'bp':
      return pressure && { type: 'vital', takenAt, value: { kind: 'bp', numbers: pressure } };
    default: {
      const stored = unit === 'lb' ? roundTo(amount * KG_PER_LB, 1) : amount;
      return { type: 'vital', takenAt, value: { kind: topic, numbers: [stored] } };
    }
  }
}
