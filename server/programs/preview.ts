import type { Program } from '@/core/programs/program';
import type { UserRow } from '@/server/accounts/tables';
import { planOf } from '@/server/billing/plan';
import type { Db } from '@/server/database/connect';
import { findProgram } from '@/server/programs/catalogue';
import { listEnrollments } from '@/server/programs/progress';

/** Without Premium, a premium program shows only its first day, or the days already reached. */
export async function programAsSeenBy(
  db: Db,
  viewer: UserRow,
  id: string,
  now: Date,
): Promise<Program> {
  const program = await findProgram(db, id);
  if (
    !program.premium ||
    viewer.role !== 'member' ||
    (await planOf(db, viewer.id, now)) === 'premium'
  ) {
    return program;
  }

  const reached =
    (await listEnrollments(db, viewer, now)).find(({ programId }) => programId === id)?.day ?? 1;
  return { ...program, tasks: program.tasks.filter(({ day }) => day <= reached) };
}
