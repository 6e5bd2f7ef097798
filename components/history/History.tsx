import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useEntriesOnPhone, useHistory, useUnsentChanges } from '@/api/entries';
import { useMe } from '@/api/me';
import { EntryRow } from '@/components/history/EntryRow';
import { NightRow, SensorDayRow } from '@/components/history/foldedRows';
import { Chips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/layout';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocalDay } from '@/context/clock';
import { useIsOnline } from '@/context/connection';
import type { Person } from '@/core/accounts/user';
import { TYPE_LABELS } from '@/core/entries/describe';
import type { Entry, EntryType } from '@/core/entries/entry';
import { historyRows, withCopies, type HistoryRow } from '@/core/entries/history';
import { localDay } from '@/core/time';
import { describeDay } from '@/core/wording';

const FILTERS = { all: 'All', ...TYPE_LABELS };

/** A coach sees the same list, without the outbox and without editing. */
export function History({ person }: { person: Person }): ReactNode {
  const isMine = useMe().id === person.id;
  const isOnline = useIsOnline();
  const today = useLocalDay(person.timezone);
  const [filter, setFilter] = useState<EntryType | 'all'>('all');
  const pages = useHistory(person.id, filter === 'all' ? undefined : filter);
  const isListed = (entry: Entry): boolean => isMine && (filter === 'all' || entry.type === filter);
  const unsent = useUnsentChanges().filter(({ entry }) => isListed(entry));
  const onPhone = useEntriesOnPhone().filter(isListed);
  const hasFailed = pages.failureCount > 0;
  const items = withCopies(pages.data ?? [], hasFailed || !isOnline ? onPhone : []);
  const rows = historyRows(items, unsent);
  const open = isMine ? (id: string) => router.push(`/entries/${id}`) : undefined;

  function cardOf(row: HistoryRow): ReactNode {
    if (row.type === 'sensorDay') return <SensorDayRow day={row} person={person} />;
    if (row.type === 'night') return <NightRow night={row} person={person} onOpenPart={open} />;
    return <EntryRow entry={row} person={person} onPress={open && (() => open(row.id))} />;
  }

  function renderRow(row: HistoryRow, index: number): ReactElement {
    const day = localDay(row.takenAt, person.timezone);
    const newer = rows[index - 1];
    const startsDay = !newer || localDay(newer.takenAt, person.timezone) !== day;
    return (
      <>
        {startsDay && (
          <Text role="heading" variant="label" tone="neutral" style={{ paddingVertical: space.sm }}>
            {describeDay(day, today)}
          </Text>
        )}
        {cardOf(row)}
      </>
    );
  }

  return (
    <PagedList
      pages={pages}
      items={rows}
      keyOf={(row) => row.id}
      renderItem={renderRow}
      header={
        <Column gap="sm">
          <Chips options={FILTERS} value={filter} onChange={setFilter} scrolls />
          {rows.length > 0 && (
            <OfflineNotice text="Some entries may be missing until you reconnect." />
          )}
          {rows.length > 0 && isOnline && hasFailed && (
            <Notice
              tone="neutral"
              icon="cloud-offline-outline"
              text="History did not load, so this list may be incomplete or out of date."
              action={{ label: 'Try again', onPress: () => pages.refetch() }}
            />
          )}
        </Column>
      }
      empty={{
        icon: 'list-outline',
        title: 'Nothing logged yet',
        text: 'Entries appear here, newest first.',
      }}
    />
  );
}
