import { accounts } from '@/server/database/migrations/01-accounts';
import { entries } from '@/server/database/migrations/02-entries';
import { coaches } from '@/server/database/migrations/03-coaches';
import * as community from '@/wiring/community/server';
import * as devices from '@/wiring/devices/server';
import * as logging from '@/wiring/logging/server';
import { billing } from '@/server/database/migrations/11-billing';
import { programs } from '@/server/database/migrations/12-programs';
import { realtime } from '@/server/database/migrations/13-realtime';
import * as chat from '@/wiring/chat/server';
import * as video from '@/wiring/video/server';
import * as trends from '@/wiring/trends/server';

/** Run in the order of their names. Once released, a migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '01-accounts': accounts,
  '02-entries': entries,
  '03-coaches': coaches,
  ...logging.migrations,
  ...devices.migrations,
  ...community.migrations,
  '11-billing': billing,
  '12-programs': programs,
  '13-realtime': realtime,
  ...chat.migrations,
  ...video.migrations,
  ...trends.migrations,
};
