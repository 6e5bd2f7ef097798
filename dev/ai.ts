import type { AiClient } from '@/server/ai/client';
import { aiFromSettings, aiSettingsSchema } from '@/server/ai/openAiCompatible';
import { createFakeAi } from '@/test/support/fakeAi';

/** The real adapter when AI_BASE_URL is set, and the fake otherwise. */
export function devAi(): AiClient {
  return aiFromSettings(aiSettingsSchema.parse(process.env)) ?? createFakeAi();
}
