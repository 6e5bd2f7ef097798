import type { z } from 'zod';
import type { AiClient } from '@/server/ai/client';
import { Refusal } from '@/server/http/refusal';

/** Leaves time for our answer to reach a phone that waits 15 s. */
const AI_TIMEOUT_MS = 12_000;

/** Gives a checked answer. Throws a `Refusal` without consent, or if the AI is unset, slow or wrong. */
export type AskAi = <Answer>(
  answerSchema: z.ZodType<Answer>,
  question: (ai: AiClient, signal: AbortSignal) => Promise<unknown>,
) => Promise<Answer>;

function unavailable(): Refusal {
  return new Refusal(503, 'ai_unavailable', 'The AI is not available right now.');
}

/** The one way to the AI. All the questions of one request share its deadline. */
export function askAiFor(
  member: { aiConsent: boolean },
  ai: AiClient | null,
  timeoutMs: number = AI_TIMEOUT_MS,
): AskAi {
  let deadline: AbortSignal | undefined;
  return async (answerSchema, question) => {
    if (!member.aiConsent) {
      throw new Refusal(403, 'ai_consent_needed', 'Agree to the AI first, or log this by hand.');
    }
    if (!ai) throw unavailable();
    deadline ??= AbortSignal.timeout(timeoutMs);
    const answer = await question(ai, deadline).catch(() => {
      throw unavailable();
    });
    const checked = answerSchema.safeParse(answer);
    if (!checked.success) {
      throw new Refusal(422, 'not_understood', 'The AI could not make sense of that.');
    }
    return checked.data;
  };
}
