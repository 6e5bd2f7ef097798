import type { Cast } from '@/dev/seed/cast';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';

/** Demo data, after the cast and its logs exist. */
export async function seed(_db: Db, _cast: Cast, _now: Date): Promise<void> {}
/** Runs for each login that `npm run dev:token` creates. */
export async function prepareLogin(
  _db: Db,
  _user: UserRow,
  _login: string,
  _now: Date,
): Promise<void> {}
