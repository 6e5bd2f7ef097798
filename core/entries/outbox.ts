import { z } from 'zod';
import { entrySchema, newestFirst, type Entry } from '@/core/entries/entry';

/** The newest unsent change to one entry, whose id it shares. */
export const changeSchema = z.object({
  id: z.string(),
  action: z.enum(['save', 'delete']),
  entry: entrySchema,
  /** Why the server refused it. It is not sent again until the member saves it again. */
  refusal: z.string().optional(),
});
export type Change = z.infer<typeof changeSchema>;

type SyncState = 'pending' | 'synced' | 'failed';
export type ShownEntry = Entry & { syncState: SyncState; refusal?: string };

/** The server's entries as they will be once the outbox is sent, newest first. */
export function withUnsentChanges(entries: Entry[], changes: Change[]): ShownEntry[] {
  const changedIds = new Set(changes.map((change) => change.id));
  const synced = entries
    .filter((entry) => !changedIds.has(entry.id))
    .map((entry): ShownEntry => ({ ...entry, syncState: 'synced' }));
  const unsent = changes
    .filter((change) => change.action === 'save')
    .map(({ entry, refusal }): ShownEntry => ({
      ...entry,
      refusal,
      syncState: refusal ? 'failed' : 'pending',
    }));
  return [...synced, ...unsent].sort(newestFirst);
}

/** A list of the server's entries, once it has accepted these changes. */
export function withAcceptedChanges(entries: Entry[], changes: Change[]): Entry[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { id, action, entry } of changes) {
    if (action === 'save') byId.set(id, entry);
    else byId.delete(id);
  }
  return [...byId.values()];
}
