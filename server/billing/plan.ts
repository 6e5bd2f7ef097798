import type { Plan } from '@/core/accounts/user';
import type { Db } from '@/server/database/connect';

/** Nothing can be bought yet, so every account is on the free plan. */
export async function planOf(_db: Db, _userId: string, _now: Date): Promise<Plan> {
  return 'free';
}
