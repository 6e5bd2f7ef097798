import type { Cast } from '@/dev/seed/cast';
import { seedChallenges } from '@/dev/seed/challenges';
import { seedCircles } from '@/dev/seed/circles';
import type { Crowd } from '@/dev/seed/crowd';
import { chooseName } from '@/server/community/names';
import { acceptTerms } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';

/** George has joined nothing and accepted nothing, to show the community as a newcomer finds it. */
export async function seedCommunity(db: Db, cast: Cast, crowd: Crowd, now: Date): Promise<void> {
  for (const { id } of [cast.maya, cast.priya, cast.admin]) await acceptTerms(db, id, now);
  await chooseName(db, cast.maya.id, 'Mango Miles');

  await seedChallenges(db, cast, crowd, now);
  await seedCircles(db, cast, crowd, now);
}
