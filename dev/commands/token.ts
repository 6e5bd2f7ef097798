import { openDevDatabase } from '@/dev/database';
import { LOGINS, onboardLogin, userOfLogin } from '@/dev/logins';
import { seedOnce } from '@/dev/seed';
import { grantAYear } from '@/dev/seed/programs';
import { startSession } from '@/server/accounts/sessions';
import { acceptTerms } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';

async function createMember(db: Db, login: string, now: Date): Promise<void> {
  const member = await onboardLogin(db, login, { aiConsent: true }, now);
  if (login.startsWith('premium-')) await grantAYear(db, member, now);
  await acceptTerms(db, member.id, now);
}

async function main(): Promise<void> {
  const db = await openDevDatabase();
  const now = new Date();
  await seedOnce(db, now);
  for (const login of process.argv.slice(2)) {
    const user = await userOfLogin(db, login, now);
    if (user.name === '' && !Object.hasOwn(LOGINS, login)) await createMember(db, login, now);
    console.log(await startSession(db, user.id, now));
  }
  await db.destroy();
}

void main();
