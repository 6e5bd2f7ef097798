import type { Db } from '@/server/database/connect';
import { findProgram } from '@/server/programs/catalogue';
import type { ProgramTables } from '@/server/programs/tables';

/** A coach only suggests. The member joins, under the same plan rules as ever. */
export async function inviteToProgram(
  db: Db,
  invitation: ProgramTables['programInvitations'],
): Promise<void> {
  await findProgram(db, invitation.programId);
  await db
    .insertInto('programInvitations')
    .values(invitation)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function dropInvitation(db: Db, memberId: string, programId: string): Promise<void> {
  await db
    .deleteFrom('programInvitations')
    .where('memberId', '=', memberId)
    .where('programId', '=', programId)
    .execute();
}
