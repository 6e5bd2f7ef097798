import { DAY_MS, localDay, shiftDay } from '@/core/time';
import type { Cast } from '@/dev/seed/cast';
import type { UserRow } from '@/server/accounts/tables';
import { grantPremium } from '@/server/billing/grants';
import type { Db } from '@/server/database/connect';
import { joinProgram } from '@/server/programs/enrollments';

export function grantAYear(db: Db, member: UserRow, from: Date): Promise<void> {
  return grantPremium(db, member, shiftDay(localDay(from, member.timezone), 365), from);
}

async function followProgram(
  db: Db,
  member: UserRow,
  title: string,
  daysDone: number,
  now: Date,
): Promise<void> {
  const { id, tasks } = await db
    .selectFrom('programs')
    .select(['id', 'tasks'])
    .where('title', '=', title)
    .executeTakeFirstOrThrow();
  await joinProgram(db, member, id, new Date(now.getTime() - daysDone * DAY_MS));
  const completedTaskIds = tasks.filter(({ day }) => day <= daysDone).map((task) => task.id);
  await db
    .updateTable('enrollments')
    .set({ completedTaskIds })
    .where('userId', '=', member.id)
    .execute();
}

export async function seedPrograms(db: Db, { maya, george }: Cast, now: Date): Promise<void> {
  await grantAYear(db, maya, new Date(maya.createdAt));
  await followProgram(db, maya, 'Everyday health', 9, now);
  await followProgram(db, george, 'Blood sugar basics', 4, now);
}
