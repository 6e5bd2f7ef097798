import type { Draft } from '@/core/entries/entry';
import { STAPLES } from '@/core/foods/staples';
import type { AiClient, TextToRead } from '@/server/ai/client';
import { aiFromSettings, aiSettingsSchema } from '@/server/ai/openAiCompatible';
import { createFakeAi } from '@/test/support/fakeAi';

function plainWords(text: string): string {
  return ` ${text.toLowerCase().replace(/\W+/g, ' ').replace(/s\b/g, '')} `;
}

/** A usual portion of each staple that a text names, so that a draft has to do with what was typed. */
function mealsNamedIn({ text, now }: TextToRead): Draft[] {
  const items = STAPLES.filter(({ name, synonyms = [] }) =>
    [name, ...synonyms].some((each) => plainWords(text).includes(plainWords(each))),
  );
  return items.length > 0
    ? [{ type: 'meal', takenAt: now.toISOString(), note: text, value: { items } }]
    : [];
}

/** The real adapter when AI_BASE_URL is set, and the fake otherwise. */
export function devAi(): AiClient {
  const fake = {
    ...createFakeAi(),
    readText: async (request: TextToRead) => ({ drafts: mealsNamedIn(request) }),
  };
  return aiFromSettings(aiSettingsSchema.parse(process.env)) ?? fake;
}
