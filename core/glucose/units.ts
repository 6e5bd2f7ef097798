import { z } from 'zod';

export const glucoseUnitSchema = z.enum(['mg/dL', 'mmol/L']);
export type GlucoseUnit = z.infer<typeof glucoseUnitSchema>;

export const UNIT_LABELS: Record<GlucoseUnit, string> = { 'mg/dL': 'mg/dL', 'mmol/L': 'mmol/L' };

const MGDL_PER_MMOL = 18.016;

export function toMgdl(amount: number, unit: GlucoseUnit): number {
  return Math.round(unit === 'mmol/L' ? amount * MGDL_PER_MMOL : amount);
}

export function fromMgdl(mgdl: number, unit: GlucoseUnit): number {
  return unit === 'mmol/L' ? mgdl / MGDL_PER_MMOL : mgdl;
}

export function glucoseNumber(mgdl: number, unit: GlucoseUnit): string {
  return fromMgdl(mgdl, unit).toFixed(unit === 'mmol/L' ? 1 : 0);
}

export function formatGlucose(mgdl: number, unit: GlucoseUnit): string {
  return `${glucoseNumber(mgdl, unit)} ${unit}`;
}
