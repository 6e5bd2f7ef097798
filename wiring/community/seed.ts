import type { UserRow } from '@/server/accounts/tables';
import { acceptTerms } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';

export { seedCommunity as seed } from '@/dev/seed/community';

/** Runs for each login that `npm run dev:token` creates. */
export function prepareLogin(db: Db, user: UserRow, _login: string, now: Date): Promise<void> {
  return acceptTerms(db, user.id, now);
}
