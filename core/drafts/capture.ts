import { z } from 'zod';
import { draftSchema, entryTypeSchema, noteSchema } from '@/core/entries/entry';
import { instantSchema } from '@/core/time';

export const MAX_RECORDING_SECONDS = 60;

/** No longer than a note, which it becomes if nothing can read it. */
export const typedTextSchema = noteSchema.min(1, 'Type what you want to log.');

export const draftsReplySchema = z.object({
  drafts: z.array(draftSchema),
  /** What was heard in a recording. */
  transcript: z.string().optional(),
});
export type DraftsReply = z.infer<typeof draftsReplySchema>;

/** A text, photo or recording, from when it is made until its last draft is confirmed. */
export const captureSchema = z.object({
  /** Also names its photo or recording. */
  id: z.string(),
  mode: z.enum(['text', 'photo', 'voice']),
  capturedAt: instantSchema,
  zone: z.string(),
  type: entryTypeSchema.optional(),
  text: z.string().optional(),
  /** `waiting` for the AI, `drafted` and ready to confirm, or left to the `manual` form. */
  stage: z.enum(['waiting', 'drafted', 'manual']),
  /** Each has its entry's id already, so that confirming one twice makes one entry. */
  drafts: z.array(z.object({ id: z.string(), draft: draftSchema })),
  /** How many of the drafts have been saved or left out. */
  settled: z.int(),
  /** Why the AI gave no drafts. */
  problem: z.string().optional(),
});
export type Capture = z.infer<typeof captureSchema>;

/** Whether another draft follows the one that is up for confirming. */
export function hasMoreDrafts({ drafts, settled }: Capture): boolean {
  return settled + 1 < drafts.length;
}
