import { entrySchema, type Entry } from '@/core/entries/entry';
import { changeSchema, type Change } from '@/core/entries/outbox';
import type { ShelfSpec } from '@/storage/accountStorage';

export const OUTBOX: ShelfSpec<Change> = { name: 'entries', holds: 'unsent', schema: changeSchema };

export const TODAYS_ENTRIES: ShelfSpec<Entry> = {
  name: 'today',
  holds: 'copies',
  schema: entrySchema,
};
