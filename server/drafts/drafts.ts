import { z } from 'zod';
import type { DraftsReply } from '@/core/drafts/capture';
import { draftSchema, isInFuture, type Draft } from '@/core/entries/entry';
import { mealValueSchema } from '@/core/entries/values';
import { photoUrlOf } from '@/core/photos/photo';
import { readPhrase } from '@/core/phrases/read';
import type { PhraseSetting } from '@/core/phrases/toDraft';
import { requiredText } from '@/core/text';
import type { AskAi } from '@/server/ai/ask';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';
import { listMedications } from '@/server/medicines/medications';
import { readPhoto } from '@/server/photos/store';

const MAX_DRAFTS = 20;
const transcriptSchema = requiredText(2000, 'Nothing was heard.');

export interface DraftRequest {
  db: Db;
  userId: string;
  ask: AskAi;
  setting: PhraseSetting;
}

async function askForDrafts(
  text: string,
  { db, userId, ask, setting }: DraftRequest,
): Promise<Draft[]> {
  const medications = (await listMedications(db, userId)).map(({ id, name, dose }) => ({
    id,
    name,
    dose,
  }));
  const names = new Map(medications.map(({ id, name }) => [id, name]));
  const possibleDraft = draftSchema
    .refine((draft) => !isInFuture(draft, setting.now) && !draft.photoUrl)
    .refine((draft) => draft.type !== 'medicine' || names.has(draft.value.medicationId));

  const { drafts } = await ask(
    z.object({ drafts: z.array(possibleDraft).min(1).max(MAX_DRAFTS) }),
    (ai, signal) => ai.readText({ ...setting, text, medications }, signal),
  );
  return drafts;
}

/** The phone's own reader comes first. Only what it does not understand goes to the AI. */
export async function draftsFromText(text: string, request: DraftRequest): Promise<DraftsReply> {
  const result = readPhrase(text, request.setting);
  switch (result.outcome) {
    case 'read':
      return { drafts: result.drafts };
    case 'ambiguous':
      throw new Refusal(
        422,
        'which_type',
        'Which type is that number? Add a word or a unit, as in “glucose 120”.',
      );
    case 'invalid':
      throw new Refusal(400, 'invalid', result.message);
    case 'unknown':
      return { drafts: await askForDrafts(text, request) };
  }
}

export async function draftsFromPhoto(
  id: string,
  { db, userId, ask, setting }: DraftRequest,
): Promise<DraftsReply> {
  const jpeg = await readPhoto(db, { ownerId: userId, id });
  const value = await ask(mealValueSchema, (ai, signal) => ai.estimateMeal(jpeg, signal));
  return {
    drafts: [
      { type: 'meal', takenAt: setting.now.toISOString(), value, photoUrl: photoUrlOf(userId, id) },
    ],
  };
}

/** Words that were heard come back even if they make no draft, for the manual form to keep. */
export async function draftsFromRecording(
  wav: Buffer,
  request: DraftRequest,
): Promise<DraftsReply> {
  if (wav.toString('latin1', 8, 12) !== 'WAVE') {
    throw new Refusal(415, 'not_a_recording', 'That is not a WAV recording.');
  }
  const transcript = await request.ask(transcriptSchema, (ai, signal) =>
    ai.transcribe(wav, signal),
  );
  try {
    return { ...(await draftsFromText(transcript, request)), transcript };
  } catch (error) {
    if (error instanceof Refusal) return { drafts: [], transcript };
    throw error;
  }
}
