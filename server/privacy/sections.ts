import type { Tables } from '@/server/database/tables';

/** One table's rows about a user, as a list in the JSON export. */
export interface Section {
  table: keyof Tables;
  /** The columns that make a row theirs. */
  owners: string[];
  /** For a table that can grow large: a column, unique for one user, by which it is read in pages. */
  pageBy?: string;
  pageSize?: number;
  /** Secrets, and whatever would identify another member or a moderator. */
  omit?: string[];
}

function own(table: keyof Tables, rest: Partial<Section> = {}): Section {
  return { table, owners: ['userId'], ...rest };
}

/** A test reads the schema, and fails for a table about users that is missing here. */
export const SECTIONS: Section[] = [
  { table: 'users', owners: ['id'] },
  own('identities'),
  own('sessions', { omit: ['tokenHash'] }),

  own('entries', { pageBy: 'id', omit: ['userId', 'mgdl'] }),
  own('hiddenEntries', { pageBy: 'id' }),
  own('photos', { pageBy: 'id', pageSize: 10 }),
  own('flags', { pageBy: 'id' }),
  own('medications'),
  own('foods'),
  own('meals'),
  own('deviceLinks'),

  own('subscriptions'),
  own('purchases'),
  own('premiumGrants'),
  own('enrollments'),
  { table: 'programInvitations', owners: ['memberId'] },

  own('coachProfiles'),
  { table: 'assignments', owners: ['memberId', 'coachId'] },

  { table: 'conversations', owners: ['memberId', 'coachId'] },
  { table: 'messages', owners: ['senderId', 'recipientId'], pageBy: 'id', omit: ['position'] },
  own('presences', { omit: ['socketId'] }),
  own('nudges', { pageBy: 'id' }),
  own('aiExchanges', { pageBy: 'id', omit: ['position'] }),
  own('aiReports'),

  { table: 'coachHours', owners: ['coachId'] },
  { table: 'consults', owners: ['memberId', 'coachId'] },
  { table: 'liveSessions', owners: ['hostId'] },
  own('callSeats', { omit: ['socketId'] }),

  own('communityProfiles'),
  own('participations'),
  own('challengeDays'),
  own('circleMembers'),
  { table: 'posts', owners: ['authorId'], pageBy: 'id' },
  { table: 'blocks', owners: ['blockerId'], omit: ['blockedId'] },
  { table: 'reports', owners: ['reporterId'], omit: ['seenAmount'] },
  { table: 'cases', owners: ['memberId'] },
  { table: 'decisions', owners: ['memberId'], omit: ['adminId'] },
  own('appeals'),
  own('moderationNotices'),
];
