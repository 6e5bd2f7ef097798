import { accounts } from '@/server/database/migrations/01-accounts';
import { entries } from '@/server/database/migrations/02-entries';
import { coaches } from '@/server/database/migrations/03-coaches';
import { medicinesAndFoods } from '@/server/database/migrations/04-medicines-and-foods';
import { photos } from '@/server/database/migrations/05-photos';
import { devices } from '@/server/database/migrations/06-devices';
import { community } from '@/server/database/migrations/07-community';
import { challenges } from '@/server/database/migrations/08-challenges';
import { circles } from '@/server/database/migrations/09-circles';
import { moderation } from '@/server/database/migrations/10-moderation';
import { billing } from '@/server/database/migrations/11-billing';
import { programs } from '@/server/database/migrations/12-programs';
import { realtime } from '@/server/database/migrations/13-realtime';
import { consults } from '@/server/database/migrations/14-consults';
import { chat } from '@/server/database/migrations/15-chat';
import { aiCoach } from '@/server/database/migrations/16-ai-coach';

/** Run in the order of their names. Once released, a migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '01-accounts': accounts,
  '02-entries': entries,
  '03-coaches': coaches,
  '04-medicines-and-foods': medicinesAndFoods,
  '05-photos': photos,
  '06-devices': devices,
  '07-community': community,
  '08-challenges': challenges,
  '09-circles': circles,
  '10-moderation': moderation,
  '11-billing': billing,
  '12-programs': programs,
  '13-realtime': realtime,
  '14-consults': consults,
  '15-chat': chat,
  '16-ai-coach': aiCoach,
};
