import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { LogEntry } from '@/core/moderation/decision';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';
import { IS_REVERSED } from '@/server/moderation/decisions';

/** Newest first. Names are looked up and never stored, so they go when an account does. */
export function logEntries(db: Db): SelectQueryBuilder<Tables, 'decisions', LogEntry> {
  return db
    .selectFrom('decisions')
    .select(['id', 'action', 'reason', 'decidedAt', 'day', 'mutedUntil', 'formerName', 'reportId'])
    .select(({ selectFrom }) => {
      const itsCase = selectFrom('cases').whereRef('cases.id', '=', 'decisions.caseId');
      return [
        IS_REVERSED.as('isReversed'),
        itsCase.select('cases.id').as('caseId'),
        itsCase.select('place').as('place'),
        selectFrom('users').select('name').whereRef('users.id', '=', 'adminId').as('adminName'),
        selectFrom('communityProfiles')
          .select('name')
          .whereRef('userId', '=', 'memberId')
          .as('memberName'),
        selectFrom('decisions as earlier')
          .select('earlier.action')
          .whereRef('earlier.id', '=', 'decisions.reverses')
          .as('reversedAction'),
        jsonObjectFrom(
          selectFrom('appeals')
            .select(['text', 'state', 'answer'])
            .whereRef('decisionId', '=', 'decisions.id'),
        ).as('appeal'),
      ];
    })
    .orderBy('position', 'desc');
}

export async function listLog(db: Db, { limit, cursor }: PageQuery): Promise<Page<LogEntry>> {
  let entries = logEntries(db).limit(limit + 1);
  if (cursor) {
    entries = entries.where(
      'position',
      '<',
      sql<number>`(select position from decisions where id = ${cursor.id})`,
    );
  }
  return toPage(await entries.execute(), limit, ({ decidedAt, id }) => ({ at: decidedAt, id }));
}
