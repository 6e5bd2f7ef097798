import { isDeepStrictEqual } from 'node:util';
import { isSameMinute } from 'date-fns/isSameMinute';
import { FILE_RECORD_PREFIX } from '@/core/devices/imports';
import { checkBatch, type BatchResult, type Rejection } from '@/core/entries/batch';
import type { Entry } from '@/core/entries/entry';
import { lockUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';
import { followEntryChanges } from '@/server/entries/effects';
import { findKnown, type KnownEntry } from '@/server/entries/known';
import { placeEntries, takeOutEntries } from '@/server/entries/write';

const READ_ONLY_MESSAGE = 'An entry from a device cannot be edited, only deleted.';

/** A file's readings are compared to the minute, because a spreadsheet drops their seconds. */
function isSameTime(stored: Entry, sent: Entry): boolean {
  if (!stored.deviceRecordId?.startsWith(FILE_RECORD_PREFIX)) {
    return stored.takenAt === sent.takenAt;
  }
  return isSameMinute(stored.takenAt, sent.takenAt);
}

function isUnchanged(stored: Entry, sent: Entry): boolean {
  return (
    isSameTime(stored, sent) &&
    isDeepStrictEqual(stored.value, sent.value) &&
    (stored.note ?? '') === (sent.note ?? '') &&
    (stored.photoUrl ?? '') === (sent.photoUrl ?? '')
  );
}

function mayReplace(stored: Entry, sent: Entry): boolean {
  if (stored.source !== 'device') return true;
  const isSameRecord =
    Boolean(sent.deviceRecordId) && sent.deviceRecordId === stored.deviceRecordId;
  return sent.source === 'device' && isSameRecord;
}

/** When a batch tells of one entry twice, its last word stands. */
function lastVersions(entries: Entry[]): Entry[] {
  const byRecord = new Map(entries.map((entry, place) => [entry.deviceRecordId ?? place, entry]));
  const byId = new Map([...byRecord.values()].map((entry) => [entry.id, entry]));
  return [...byId.values()];
}

interface Plan {
  writes: Entry[];
  replacedIds: string[];
  refused: Rejection[];
}

function planWrites(sent: Entry[], known: Map<number, KnownEntry>): Plan {
  const plan: Plan = { writes: [], replacedIds: [], refused: [] };
  for (const [place, entry] of sent.entries()) {
    const stored = known.get(place);
    if (!stored) {
      plan.writes.push(entry);
    } else if (stored.state === 'deleted' || isUnchanged(stored, entry)) {
      continue;
    } else if (mayReplace(stored, entry)) {
      const { id, source, deviceRecordId } = stored;
      plan.writes.push({ ...entry, id, source, deviceRecordId });
      plan.replacedIds.push(id);
    } else {
      plan.refused.push({ id: entry.id, reason: READ_ONLY_MESSAGE });
    }
  }
  return plan;
}

/**
 * The one way in for entries. A known device record id or id replaces what is stored. It is a
 * duplicate when nothing differs, when the member has deleted it, or when it echoes another origin.
 */
export async function storeEntries(
  db: Db,
  userId: string,
  candidates: unknown[],
  now: Date,
): Promise<BatchResult> {
  const { valid, rejected } = checkBatch(candidates, now);
  const sent = lastVersions(valid);

  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const { writes, replacedIds, refused } = planWrites(sent, await findKnown(trx, userId, sent));

    const { removed, orphans } = await takeOutEntries(trx, userId, replacedIds);
    const saved = await placeEntries(trx, userId, lastVersions(writes));
    const added = [...saved, ...(await placeEntries(trx, userId, orphans))];
    if (added.length + removed.length > 0) {
      await followEntryChanges(trx, userId, { added, removed }, now);
    }

    return {
      saved: saved.length,
      duplicates: valid.length - saved.length - refused.length,
      rejected: [...rejected, ...refused],
    };
  });
}
