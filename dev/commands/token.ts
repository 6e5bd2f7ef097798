import { openDevDatabase } from '@/dev/database';
import { LOGINS, onboardLogin, userOfLogin } from '@/dev/logins';
import { seedOnce } from '@/dev/seed';
import { startSession } from '@/server/accounts/sessions';
import type { Db } from '@/server/database/connect';
import * as community from '@/wiring/community/seed';
import * as logging from '@/wiring/logging/seed';
import { grantAYear } from '@/dev/seed/programs';

async function createMember(db: Db, login: string, now: Date): Promise<void> {
  const member = await onboardLogin(db, login, { aiConsent: true }, now);
  if (login.startsWith('premium-')) await grantAYear(db, member, now);
  await community.prepareLogin(db, member, login, now);
  await logging.prepareLogin(db, member, login, now);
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
