import { z } from 'zod';
import { entrySchema, FUTURE_TIME_MESSAGE, isInFuture, type Entry } from '@/core/entries/entry';

export const MAX_BATCH_SIZE = 1000;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BATCH_SIZE) }, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

const rejectionSchema = z.object({ id: z.string(), reason: z.string() });
export type Rejection = z.infer<typeof rejectionSchema>;

export const batchResultSchema = z.object({
  saved: z.number(),
  duplicates: z.number(),
  rejected: z.array(rejectionSchema),
});
export type BatchResult = z.infer<typeof batchResultSchema>;

const anyIdSchema = z.object({ id: z.string().max(100) }).catch({ id: '' });

const nameTheField: z.core.$ZodErrorMap = (issue) =>
  `The ${issue.path?.join('.') || 'entry'} is missing or not valid.`;

/** Three times as fast, but only when it is given no error map. */
const compiledEntrySchema = z.compile(entrySchema);

function rejectionOf(candidate: unknown): Rejection {
  const { error } = entrySchema.safeParse(candidate, { error: nameTheField });
  return {
    id: anyIdSchema.parse(candidate).id,
    reason: error?.issues[0]?.message ?? 'The entry is not valid.',
  };
}

/** Each entry is judged alone, so that a bad one never costs the rest of its batch. */
export function checkBatch(
  candidates: unknown[],
  now: Date,
): { valid: Entry[]; rejected: Rejection[] } {
  const valid: Entry[] = [];
  const rejected: Rejection[] = [];
  for (const candidate of candidates) {
    const { data: entry } = compiledEntrySchema.safeParse(candidate);
    if (!entry) {
      rejected.push(rejectionOf(candidate));
    } else if (isInFuture(entry, now)) {
      rejected.push({ id: entry.id, reason: FUTURE_TIME_MESSAGE });
    } else {
      valid.push(entry);
    }
  }
  return { valid, rejected };
}
