import type { Cast } from '@/dev/seed/cast';
import { seedFoods } from '@/dev/seed/foods';
import { seedMedicines } from '@/dev/seed/medicines';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';

/** Demo data, after the cast and its logs exist. */
export async function seed(db: Db, cast: Cast, now: Date): Promise<void> {
  await seedMedicines(db, cast, now);
  await seedFoods(db, cast);
}
/** Runs for each login that `npm run dev:token` creates. */
export async function prepareLogin(
  _db: Db,
  _user: UserRow,
  _login: string,
  _now: Date,
): Promise<void> {}
