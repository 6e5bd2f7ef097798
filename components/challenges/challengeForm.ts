import { z } from 'zod';
import { challengeRulesSchema, type Challenge } from '@/core/challenges/challenge';
import { placeSchema, readPosition, type Position } from '@/core/challenges/place';
import { typedCount, typedDecimal } from '@/core/numbers';
import { daysBetween, shiftDay } from '@/core/time';
import { formatCount } from '@/core/wording';

const USUAL_DAYS = 14;
const USUAL_RADIUS_KM = 25;

const rules = challengeRulesSchema.shape;

const typedRules = z.object({ ...rules, target: typedCount.pipe(rules.target) });

const typedPlace = z
  .object({
    name: placeSchema.shape.name,
    position: z
      .string()
      .transform(readPosition)
      .pipe(z.custom<Position>(Boolean, 'Give latitude and longitude, as in 53.48, -2.24.')),
    radiusKm: typedDecimal.pipe(placeSchema.shape.radiusKm),
  })
  .transform(({ position, ...place }) => ({ ...place, ...position }));

export const challengeFormSchema = z
  .discriminatedUnion('isLocal', [
    typedRules.extend({ isLocal: z.literal(true), place: typedPlace }),
    typedRules.extend({
      isLocal: z.literal(false),
      place: z.custom<z.input<typeof typedPlace>>().transform(() => null),
    }),
  ])
  .transform((typed): z.input<typeof challengeRulesSchema> => typed)
  .pipe(challengeRulesSchema)
  .refine(
    ({ kind, target, start, end }) => kind !== 'habit' || target <= daysBetween(start, end) + 1,
    {
      path: ['target'],
      error: 'That is more check-ins than the challenge has days.',
    },
  );

export type TypedChallenge = z.input<typeof challengeFormSchema>;

export function challengeFormValues(
  challenge: Challenge | undefined,
  today: string,
): TypedChallenge {
  const place = challenge?.place;
  return {
    title: '',
    description: '',
    kind: 'steps',
    start: shiftDay(today, 1),
    end: shiftDay(today, USUAL_DAYS),
    deviceOnly: true,
    ...challenge,
    target: challenge ? formatCount(challenge.target) : '',
    isLocal: Boolean(place),
    place: {
      name: place?.name ?? '',
      position: place ? `${place.latitude.toFixed(4)}, ${place.longitude.toFixed(4)}` : '',
      radiusKm: String(place?.radiusKm ?? USUAL_RADIUS_KM),
    },
  };
}
