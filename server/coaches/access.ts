import { z } from 'zod';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';
import { idSchema } from '@/server/http/api';
import { notFound } from '@/server/http/refusal';

export const memberQuerySchema = z.object({
  memberId: idSchema
    .optional()
    .describe("For a coach: whose logs to read, in place of the caller's own"),
});

/** The one rule for reading logs: one's own, or those of an assigned member who shares them. */
export async function readableMember(
  db: Db,
  viewer: UserRow,
  memberId: string = viewer.id,
): Promise<UserRow> {
  if (memberId === viewer.id) return viewer;
  const member = await db
    .selectFrom('assignments')
    .innerJoin('users', 'users.id', 'assignments.memberId')
    .selectAll('users')
    .where('coachId', '=', viewer.id)
    .where('memberId', '=', memberId)
    .where('sharesLogs', '=', true)
    .executeTakeFirst();
  if (!member || viewer.role === 'member') throw notFound('member');
  return member;
}
