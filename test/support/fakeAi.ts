import type { AiClient } from '@/server/ai/client';

const PLATE = [
  { name: 'Chicken curry', grams: 240, carbsG: 16, kcal: 260 },
  { name: 'White rice', grams: 160, carbsG: 45, kcal: 205 },
];

/** Gives the same drafts whatever it is shown. */
export function createFakeAi(): AiClient {
  return {
    readText: async ({ now }) => ({
      drafts: [{ type: 'meal', takenAt: now.toISOString(), value: { items: PLATE } }],
    }),
    estimateMeal: async () => ({ items: PLATE }),
    transcribe: async () => 'Blood sugar 112 before lunch.',
  };
}
