import {
  isMatch,
  type ListedProgram,
  type Program,
  type ProgramDraft,
} from '@/core/programs/program';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';
import { notFound } from '@/server/http/refusal';

export async function listPrograms(db: Db, member: UserRow): Promise<ListedProgram[]> {
  const programs = await db
    .selectFrom('programs')
    .leftJoin('programInvitations', (join) =>
      join.onRef('programId', '=', 'programs.id').on('memberId', '=', member.id),
    )
    .leftJoin('users as coach', 'coach.id', 'coachId')
    .select([
      'programs.id',
      'title',
      'summary',
      'evidence',
      'programs.conditions',
      'programs.goals',
      'weeks',
      'premium',
      'coach.name as invitedBy',
    ])
    .orderBy('premium')
    .orderBy('title')
    .execute();
  return programs.map((program) => ({ ...program, isMatch: isMatch(program, member) }));
}

export function findProgram(db: Db, id: string): Promise<Program> {
  return db
    .selectFrom('programs')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('program'));
}

export function createProgram(db: Db, draft: ProgramDraft): Promise<Program> {
  return db
    .insertInto('programs')
    .values({ ...draft, tasks: JSON.stringify(draft.tasks) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateProgram(db: Db, id: string, draft: ProgramDraft): Promise<Program> {
  return db
    .updateTable('programs')
    .set({ ...draft, tasks: JSON.stringify(draft.tasks) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('program'));
}
