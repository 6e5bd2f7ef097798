import OpenAI, { toFile } from 'openai';
import { z } from 'zod';
import type { AiClient } from '@/server/ai/client';
import { MEAL_PROMPT, nudgePrompt, replyPrompt, textPrompt } from '@/server/ai/prompts';

const MAX_ANSWER_TOKENS = 1500;

/** A blank variable, as a compose file leaves it, is an unset one. */
const setting = z
  .string()
  .trim()
  .transform((text) => text || undefined)
  .optional();

export const aiSettingsSchema = z
  .object({
    AI_BASE_URL: setting.pipe(
      z
        .url({ protocol: /^https?$/, error: 'AI_BASE_URL must be an http or https address.' })
        .optional(),
    ),
    AI_MODEL: setting,
    AI_VISION_MODEL: setting,
    AI_SPEECH_MODEL: setting,
    AI_API_KEY: setting,
  })
  .refine(({ AI_BASE_URL, AI_MODEL }) => !AI_BASE_URL || AI_MODEL, {
    path: ['AI_MODEL'],
    error: 'With AI_BASE_URL, set AI_MODEL to the name of the model.',
  });
type AiSettings = z.infer<typeof aiSettingsSchema>;

/** The adapter for a server that the operator runs. Null when none is set. */
export function aiFromSettings(settings: AiSettings): AiClient | null {
  const { AI_BASE_URL, AI_MODEL, AI_VISION_MODEL, AI_SPEECH_MODEL, AI_API_KEY } = settings;
  if (!AI_BASE_URL || !AI_MODEL) return null;

  const openai = new OpenAI({
    baseURL: AI_BASE_URL,
    // The library insists on a key. A null header keeps this one from being sent.
    apiKey: AI_API_KEY ?? 'unused',
    defaultHeaders: AI_API_KEY ? {} : { Authorization: null },
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

  async function askForJson(
    model: string,
    messages: OpenAI.ChatCompletionMessageParam[],
    signal: AbortSignal,
  ): Promise<unknown> {
    const { choices } = await openai.chat.completions.create(
      {
        model,
        messages,
        temperature: 0,
        max_tokens: MAX_ANSWER_TOKENS,
        response_format: { type: 'json_object' },
      },
      { signal },
    );
    return JSON.parse(choices[0]?.message.content ?? '');
  }

  return {
    readText: (request, signal) =>
      askForJson(
        AI_MODEL,
        [
          { role: 'system', content: textPrompt(request) },
          { role: 'user', content: request.text },
        ],
        signal,
      ),

    estimateMeal: (jpeg, signal) => {
      const content: OpenAI.ChatCompletionContentPart[] = [
        { type: 'text', text: MEAL_PROMPT },
        {
          type: 'image_url',
          image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
        },
      ];
      return askForJson(AI_VISION_MODEL ?? AI_MODEL, [{ role: 'user', content }], signal);
    },

    writeNudge: (request, signal) =>
      askForJson(AI_MODEL, [{ role: 'user', content: nudgePrompt(request) }], signal),

    reply: ({ week, history, text }, signal) => {
      const earlier = history.flatMap((exchange): OpenAI.ChatCompletionMessageParam[] => [
        { role: 'user', content: exchange.text },
        {
          role: 'assistant',
          content: JSON.stringify({
            text: exchange.reply,
            isAboutMedicines: false,
            mayBeLow: false,
          }),
        },
      ]);
      return askForJson(
        AI_MODEL,
        [
          { role: 'system', content: replyPrompt(week) },
          ...earlier,
          { role: 'user', content: text },
        ],
        signal,
      );
    },

    transcribe: async (wav, signal) => {
      const file = await toFile(wav, 'recording.wav', { type: 'audio/wav' });
      const model = AI_SPEECH_MODEL ?? AI_MODEL;
      return (await openai.audio.transcriptions.create({ model, file }, { signal })).text;
    },
  };
}
