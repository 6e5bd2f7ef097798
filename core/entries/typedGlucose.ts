import type { z } from 'zod';
import { MAX_MGDL, MIN_MGDL } from '@/core/entries/values';
import { formatGlucose, glucoseNumber, toMgdl, type GlucoseUnit } from '@/core/glucose/units';
import { typedDecimal } from '@/core/numbers';

function isPossible(amount: number, unit: GlucoseUnit): boolean {
  const mgdl = toMgdl(amount, unit);
  return mgdl >= MIN_MGDL && mgdl <= MAX_MGDL;
}

function explainRefusal(amount: number, unit: GlucoseUnit): string {
  const rule = `Glucose must be between ${glucoseNumber(MIN_MGDL, unit)} and ${formatGlucose(MAX_MGDL, unit)}.`;
  if (unit === 'mmol/L' && Number.isInteger(amount) && isPossible(amount / 10, unit)) {
    return `${rule} Did you mean ${(amount / 10).toFixed(1)}?`;
  }
  if (unit === 'mg/dL' && isPossible(amount, 'mmol/L')) {
    return `${rule} If your meter shows mmol/L, change the unit in Profile.`;
  }
  return rule;
}

/** A reading as typed in the member's unit, giving whole mg/dL. */
export function typedGlucose(unit: GlucoseUnit): z.ZodType<number, string> {
  return typedDecimal
    .refine((amount) => isPossible(amount, unit), {
      error: (issue) => explainRefusal(Number(issue.input), unit),
    })
    .transform((amount) => toMgdl(amount, unit));
}
