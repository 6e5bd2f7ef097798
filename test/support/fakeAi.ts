import type { AiClient, MemberWeek } from '@/server/ai/client';

const PLATE = [
  { name: 'Chicken curry', grams: 240, carbsG: 16, kcal: 260 },
  { name: 'White rice', grams: 160, carbsG: 45, kcal: 205 },
];

function describeWeek({ glucose }: MemberWeek): string {
  return glucose.inRangePercent === null
    ? 'You have no readings this week.'
    : `You were in range ${glucose.inRangePercent}% of the time this week.`;
}

/** Gives the same drafts and advice whatever it is shown. */
export function createFakeAi(): AiClient {
  return {
    readText: async ({ now }) => ({
      drafts: [{ type: 'meal', takenAt: now.toISOString(), value: { items: PLATE } }],
    }),
    estimateMeal: async () => ({ items: PLATE }),
    transcribe: async () => 'Blood sugar 112 before lunch.',
    writeNudge: async ({ week, kind }) => ({
      text: `${describeWeek(week)} ${kind === 'daily' ? 'Try a short walk after lunch today.' : 'Next week, aim for a steady bedtime.'}`,
    }),
    reply: async ({ week }) => ({
      text: `${describeWeek(week)} A walk after your largest meal is a good next step.`,
    }),
  };
}
