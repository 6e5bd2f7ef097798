import type { Entry } from '@/core/entries/entry';

/** What one transaction did to a member's entries. An edit removes one version and adds another. */
export interface EntryChanges {
  added: Entry[];
  removed: Entry[];
}
