import { sql } from 'kysely';
import { createCast } from '@/dev/seed/cast';
import { seedChat } from '@/dev/seed/chat';
import { seedCoaching } from '@/dev/seed/coaching';
import { seedCommunity } from '@/dev/seed/community';
import { seedConsults } from '@/dev/seed/consults';
import { createCrowd } from '@/dev/seed/crowd';
import { seedFoods } from '@/dev/seed/foods';
import { seedLogs } from '@/dev/seed/logs';
import { seedMedicines } from '@/dev/seed/medicines';
import { seedPrograms } from '@/dev/seed/programs';
import type { Db } from '@/server/database/connect';

/** Fills an empty database with demo data, and leaves any other alone. */
export async function seedOnce(db: Db, now: Date): Promise<void> {
  const anyUser = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (anyUser) return;

  const cast = await createCast(db, now);
  const crowd = await createCrowd(db, cast.maya.timezone, now);
  await seedLogs(db, cast, now);
  await seedPrograms(db, cast, now);
  await seedMedicines(db, cast, now);
  await seedFoods(db, cast);
  await seedCommunity(db, cast, crowd, now);
  await seedCoaching(db, cast, crowd, now);
  await seedChat(db, cast, now);
  await seedConsults(db, cast, now);
  // Otherwise the first screens are planned on statistics that say every table is empty.
  await sql`vacuum analyze`.execute(db);
}
