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
}
