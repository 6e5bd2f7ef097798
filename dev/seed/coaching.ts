import { randomUUID } from 'node:crypto';
import type { Entry } from '@/core/entries/entry';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@/core/time';
import { onboardLogin } from '@/dev/logins';
import type { Cast } from '@/dev/seed/cast';
import type { Crowd } from '@/dev/seed/crowd';
import { vary } from '@/dev/seed/variety';
import type { UserRow } from '@/server/accounts/tables';
import { reportReply } from '@/server/aiCoach/reports';
import { applyToCoach } from '@/server/coaches/applications';
import { assignCoach } from '@/server/coaches/assignments';
import type { Db } from '@/server/database/connect';
import { storeEntries } from '@/server/entries/save';

/** The latest reading of each member. Between them they raise every kind of flag. */
const LATEST_MGDL = [49, 63, 284, 96, 112, 131, 148, 167, 205];
const DAYS_OF_READINGS = 14;

function fingerSticks({ name }: UserRow, latestMgdl: number, now: Date): Entry[] {
  return Array.from({ length: DAYS_OF_READINGS }, (_, daysAgo): Entry => {
    const key = `${name} ${daysAgo}`;
    const mgdl = daysAgo === 0 ? latestMgdl : Math.round(vary(key, 95, 195));
    return {
      id: randomUUID(),
      type: 'glucose',
      source: 'manual',
      takenAt: shiftInstant(
        now,
        -daysAgo * DAY_MS - Math.round(vary(`${key} time`, 10, 400)) * MINUTE_MS,
      ),
      value: { mgdl, context: 'random' },
    };
  });
}

async function seedReportedReply(db: Db, { id: userId }: UserRow, now: Date): Promise<void> {
  const id = randomUUID();
  await db
    .insertInto('aiExchanges')
    .values({
      id,
      userId,
      text: 'What should I have for breakfast?',
      reply: 'A large glass of orange juice is a light, healthy way to start the day.',
      isFixed: false,
      sentAt: now.toISOString(),
    })
    .execute();
  await reportReply(db, userId, id, now);
}

async function shareLogs(db: Db, { id }: UserRow): Promise<void> {
  await db.updateTable('users').set({ sharesLogs: true }).where('id', '=', id).execute();
}

/** Gives the doctor a list to work through, and the admin something in every queue. */
export async function seedCoaching(db: Db, cast: Cast, crowd: Crowd, now: Date): Promise<void> {
  for (const [index, member] of crowd.all.entries()) {
    const latestMgdl = LATEST_MGDL[index];
    if (latestMgdl === undefined) break;
    await shareLogs(db, member);
    await assignCoach(db, member.id, cast.doctor.id, now);
    await storeEntries(db, member.id, fingerSticks(member, latestMgdl, now), now);
  }

  const waiting = crowd.named['Night Owl Ri'];
  await shareLogs(db, waiting);

  const applicant = await onboardLogin(db, 'applicant', { name: 'Nadia Petrova' }, now);
  const bio = 'Registered dietitian, with eight years in a hospital diabetes clinic.';
  await applyToCoach(db, applicant.id, { specialty: 'nutrition', bio }, now);

  await seedReportedReply(db, crowd.named['Nana Jo'], now);
}
