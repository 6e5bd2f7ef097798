import { createCast } from '@/dev/seed/cast';
import { seedLogs } from '@/dev/seed/logs';
import type { Db } from '@/server/database/connect';
import * as community from '@/wiring/community/seed';
import * as devices from '@/wiring/devices/seed';
import * as logging from '@/wiring/logging/seed';
import { seedPrograms } from '@/dev/seed/programs';
import * as video from '@/wiring/video/seed';
import * as chat from '@/wiring/chat/seed';

/** Fills an empty database with demo data, and leaves any other alone. */
export async function seedOnce(db: Db, now: Date): Promise<void> {
  const anyUser = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (anyUser) return;

  const cast = await createCast(db, now);
  await seedLogs(db, cast, now);
  await seedPrograms(db, cast, now);
  await logging.seed(db, cast, now);
  await devices.seed(db, cast, now);
  await community.seed(db, cast, now);
  await chat.seed(db, cast, now);
  await video.seed(db, cast, now);
}
