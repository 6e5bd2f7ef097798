import { z } from 'zod';
import { numberBetween } from '@/core/numbers';
import { requiredText } from '@/core/text';

const positionSchema = z.object({
  latitude: numberBetween(-90, 90, 'Latitude must be between -90 and 90.'),
  longitude: numberBetween(-180, 180, 'Longitude must be between -180 and 180.'),
});
export type Position = z.infer<typeof positionSchema>;

export const placeSchema = positionSchema.extend({
  name: requiredText(60, 'Name the place.'),
  radiusKm: numberBetween(5, 1000, 'The radius must be between 5 and 1,000 km.'),
});
export type Place = z.infer<typeof placeSchema>;

const WITH_POINTS = /^(-?\d+\.\d+)°?\s*([NS])?[\s,;]+(-?\d+\.\d+)°?\s*([EW])?$/;
const WITH_COMMAS = /^(-?\d+,\d+)°?\s*([NS])?[\s,;]+(-?\d+,\d+)°?\s*([EW])?$/;

function degrees(digits: string, side: string | undefined): number {
  const value = Number(digits.replace(',', '.'));
  return side === 'S' || side === 'W' ? -Math.abs(value) : value;
}

/** Reads coordinates as map apps copy them: `53.48, -2.24` or `53.48° N, 2.24° W`. */
export function readPosition(typed: string): Position | null {
  const text = typed.replace(/[()]/g, '').replaceAll('−', '-').trim().toUpperCase();
  const [, north, northSide, east, eastSide] =
    text.match(WITH_POINTS) ?? text.match(WITH_COMMAS) ?? [];
  if (!north || !east) return null;
  const position = { latitude: degrees(north, northSide), longitude: degrees(east, eastSide) };
  return positionSchema.safeParse(position).data ?? null;
}

const EARTH_RADIUS_KM = 6371;

/** The haversine formula. */
export function distanceKm(from: Position, to: Position): number {
  const radians = (angle: number): number => (angle * Math.PI) / 180;
  const haversine = (angle: number): number => Math.sin(radians(angle) / 2) ** 2;
  const narrowing = Math.cos(radians(from.latitude)) * Math.cos(radians(to.latitude));
  const arc =
    haversine(to.latitude - from.latitude) + narrowing * haversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(arc, 1)));
}

export function isWithin(place: Place, position: Position): boolean {
  return distanceKm(place, position) <= place.radiusKm;
}
