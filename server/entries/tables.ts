import type { ColumnType, GeneratedAlways } from 'kysely';
import type { Entry, EntrySource, EntryType } from '@/core/entries/entry';

export interface EntryTables {
  entries: {
    userId: string;
    id: string;
    type: EntryType;
    takenAt: string;
    source: EntrySource;
    value: ColumnType<Entry['value'], string, string>;
    note: string | null;
    photoUrl: string | null;
    deviceRecordId: string | null;
    origin: string | null;
    mgdl: GeneratedAlways<number | null>;
  };
  /** Known, but never shown or counted: what the member deleted, and echoes of device readings. */
  hiddenEntries: {
    userId: string;
    id: string;
    /** The entry that this one repeats. Null for a deleted entry. */
    echoOf: string | null;
    // The rest are kept only of device entries.
    type: EntryType | null;
    takenAt: string | null;
    value: ColumnType<Entry['value'] | null, string | undefined, string>;
    deviceRecordId: string | null;
    origin: string | null;
  };
}
