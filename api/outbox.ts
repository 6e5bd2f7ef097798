import type { AxiosInstance } from 'axios';
import { refusalOf } from '@/api/http';
import type { BatchResult } from '@/core/entries/batch';
import type { Change } from '@/core/entries/outbox';
import type { Shelf } from '@/storage/shelf';

/** Small enough to cross a poor connection inside the request timeout. */
const CHANGES_PER_ROUND = 100;

/** Gives the reason for each save that the server refused, by id. */
async function sendSaves(http: AxiosInstance, saves: Change[]): Promise<Map<string, string>> {
  if (saves.length === 0) return new Map();
  const { data } = await http.post<BatchResult>('/v1/entries', {
    entries: saves.map((change) => change.entry),
  });
  return new Map(data.rejected.map(({ id, reason }) => [id, reason]));
}

async function sendDelete(http: AxiosInstance, { id }: Change): Promise<void> {
  try {
    await http.delete(`/v1/entries/${id}`);
  } catch (error) {
    const isAlreadyGone = refusalOf(error)?.code === 'not_found';
    if (!isAlreadyGone) throw error;
  }
}

/**
 * A change leaves the outbox only after the server has answered for it and `onAccepted` has run,
 * so an entry is never missing from the screen in between.
 */
export async function sendOutbox(
  http: AxiosInstance,
  outbox: Shelf<Change>,
  onAccepted: (changes: Change[]) => Promise<void>,
): Promise<void> {
  const nextRound = (): Change[] =>
    outbox
      .list()
      .filter((change) => !change.refusal)
      .slice(0, CHANGES_PER_ROUND);

  for (let round = nextRound(); round.length > 0; round = nextRound()) {
    const refusals = await sendSaves(
      http,
      round.filter((change) => change.action === 'save'),
    );
    for (const change of round) {
      if (change.action === 'delete') await sendDelete(http, change);
    }
    await onAccepted(round.filter(({ id }) => !refusals.has(id)));
    for (const change of round) {
      const refusal = refusals.get(change.id);
      await outbox.settle(change, refusal ? { ...change, refusal } : null);
    }
  }
}
