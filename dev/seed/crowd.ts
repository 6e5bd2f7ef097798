import { onboardLogin } from '@/dev/logins';
import type { UserRow } from '@/server/accounts/tables';
import { chooseName } from '@/server/community/names';
import { acceptTerms } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';

const NAMES = [
  'Hill Hannah',
  'Dev on Foot',
  'Nana Jo',
  'Tomasz W',
  'Slow and Sure',
  'Bex',
  'Marathon Mo',
  'Lena K',
  'Dog Walker Dan',
  'Cure Coach',
  'Best Deals Daily',
  'Night Owl Ri',
] as const;
export type CrowdName = (typeof NAMES)[number];

/** What coaches and admins see. The first of them go by `NAMES`, and the rest keep their alias. */
const REAL_NAMES = [
  'Hannah Brooks',
  'Dev Malhotra',
  'Josephine Adeyemi',
  'Tomasz Wójcik',
  'Walter Nguyen',
  'Rebecca Stone',
  'Mohamed Farouk',
  'Lena Kowalski',
  'Daniel Ortiz',
  'Craig Bellamy',
  'Sharon Pike',
  'Rina Sato',
  'José Álvarez',
  'Aisha Rahman',
  'Colm O’Brien',
  'Mei Lin',
  'Kwame Boateng',
  'Ingrid Solberg',
  'Yusuf Demir',
  'Carmen Ruiz',
  'Oliver Hart',
  'Fatima Noor',
  'Luca Romano',
  'Grace Mwangi',
  'Henrik Dahl',
  'Alexandra Montgomery-Featherstone',
];

/** The other members, who fill the boards and circles. */
export interface Crowd {
  all: UserRow[];
  named: Record<CrowdName, UserRow>;
}

export async function createCrowd(db: Db, timezone: string, now: Date): Promise<Crowd> {
  const all = await Promise.all(
    REAL_NAMES.map(async (realName, index) => {
      const member = await onboardLogin(db, `crowd-${index}`, { name: realName, timezone }, now);
      await acceptTerms(db, member.id, now);
      const name = NAMES[index];
      if (name) await chooseName(db, member.id, name);
      return member;
    }),
  );
  const named = Object.fromEntries(NAMES.map((name, index) => [name, all[index]]));
  return { all, named: named as Crowd['named'] };
}
