import { useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/api/account';
import { useKeptList, useShelf, useShelfItems } from '@/api/kept';
import { sendOutbox } from '@/api/outbox';
import { refreshReads } from '@/api/refresh';
import { usePages, useRead, type Pages } from '@/api/requests';
import { keepSending } from '@/api/retryLoop';
import type { Entry, EntryType } from '@/core/entries/entry';
import type { HistoryItem } from '@/core/entries/history';
import { withAcceptedChanges, type Change } from '@/core/entries/outbox';
import type { Period } from '@/core/time';
import { OUTBOX, TODAYS_ENTRIES } from '@/storage/entries';

/** Every read that depends on entries has a key that starts with this one. */
export const ENTRIES_KEY = ['entries'];
const TODAY_KEY = [...ENTRIES_KEY, 'today'];

export function useHistory(memberId: string, type?: EntryType): Pages<HistoryItem> {
  return usePages(ENTRIES_KEY, '/v1/history', 'entries', { memberId, type });
}

export function useSensorReadings(memberId: string, period: Period): Pages<Entry> {
  const filter = { memberId, type: 'glucose', source: 'device', ...period };
  return usePages(ENTRIES_KEY, '/v1/entries', 'entries', { ...filter, limit: 300 });
}

export function useTodaysEntries(day: string): UseQueryResult<Entry[]> {
  return useKeptList([...TODAY_KEY, day], TODAYS_ENTRIES, async (http) => {
    const { data } = await http.get<{ entries: Entry[] }>('/v1/today');
    return data.entries;
  });
}

/** The copy that Today keeps: entries since yesterday, and the latest of each type. */
export function useEntriesOnPhone(): Entry[] {
  return useShelfItems(TODAYS_ENTRIES);
}

/** Any entry that History lists opens without the network. */
export function useEntry(id: string): UseQueryResult<Entry> {
  const outbox = useShelf(OUTBOX);
  const copies = useShelf(TODAYS_ENTRIES);
  const queryClient = useQueryClient();

  function findOnPhone(): Entry | undefined {
    const listed = queryClient
      .getQueriesData<InfiniteData<{ entries?: HistoryItem[] }>>({
        queryKey: [...ENTRIES_KEY, 'pages'],
        type: 'active',
      })
      .flatMap(([, list]) => list?.pages ?? [])
      .flatMap((page) => page.entries ?? [])
      .filter((item) => item.type !== 'sensorDay');
    return outbox.get(id)?.entry ?? listed.find((entry) => entry.id === id) ?? copies.get(id);
  }

  // It is read once, so that a refresh cannot change a form under the member's hands.
  return useRead<Entry>(['entry'], `/v1/entries/${id}`, {
    initialData: findOnPhone,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useUnsentChanges(): Change[] {
  return useShelfItems(OUTBOX);
}

interface EntryWrites {
  save: (entry: Entry) => Promise<void>;
  remove: (entry: Entry) => Promise<void>;
}

/** Each resolves once the change is safe on the phone. Sending follows by itself. */
export function useEntryWrites(): EntryWrites {
  const outbox = useShelf(OUTBOX);
  return {
    save: (entry) => outbox.put({ id: entry.id, action: 'save', entry }),
    remove: (entry) => outbox.put({ id: entry.id, action: 'delete', entry }),
  };
}

export function useOutboxSender(): void {
  const { http } = useAccount();
  const outbox = useShelf(OUTBOX);
  const copies = useShelf(TODAYS_ENTRIES);
  const queryClient = useQueryClient();

  useEffect(() => {
    /** The refresh can fail, and a dose that was just marked must not show as due again. */
    async function showAccepted(changes: Change[]): Promise<void> {
      await copies.replaceAll(withAcceptedChanges(copies.list(), changes)).catch(() => {});
      queryClient.setQueriesData<Entry[]>({ queryKey: TODAY_KEY }, (entries = []) =>
        withAcceptedChanges(entries, changes),
      );
      await refreshReads(queryClient, ENTRIES_KEY);
    }

    return keepSending(outbox, () => sendOutbox(http, outbox, showAccepted));
  }, [http, outbox, copies, queryClient]);
}
