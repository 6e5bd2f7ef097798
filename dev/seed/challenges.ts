import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { challengeRulesSchema } from '@/core/challenges/challenge';
import type { Entry } from '@/core/entries/entry';
import { atLocalTime, eachDay, localDay, shiftDay } from '@/core/time';
import type { Cast } from '@/dev/seed/cast';
import type { Crowd } from '@/dev/seed/crowd';
import { vary } from '@/dev/seed/variety';
import type { UserRow } from '@/server/accounts/tables';
import { setCheckIn } from '@/server/challenges/checkIns';
import { createChallenge } from '@/server/challenges/editor';
import { joinChallenge } from '@/server/challenges/membership';
import type { ChallengeRow } from '@/server/challenges/tables';
import type { Db } from '@/server/database/connect';
import { storeEntries } from '@/server/entries/save';

const WALKED_DAYS = 35;

export function syncedDay({ timezone }: UserRow, day: string, steps: number): Entry {
  return {
    id: randomUUID(),
    type: 'activity',
    source: 'device',
    deviceRecordId: `steps:${day}`,
    takenAt: atLocalTime(day, '00:00', timezone),
    value: { kind: 'steps', minutes: 0, steps: Math.round(steps) },
  };
}

async function walk(db: Db, member: UserRow, days: string[], now: Date): Promise<void> {
  const usual = vary(`${member.name} usual`, 4000, 12_500);
  const entries = days.map((day) =>
    syncedDay(member, day, usual * vary(`${member.name} ${day}`, 0.6, 1.4)),
  );
  await storeEntries(db, member.id, entries, now);
}

async function keepHabit(
  db: Db,
  member: UserRow,
  { id, start }: ChallengeRow,
  yesterday: string,
): Promise<void> {
  for (const day of eachDay(start, yesterday)) {
    const isKept =
      day >= shiftDay(yesterday, -1) || vary(`${member.name} ${day} habit`, 0, 1) < 0.6;
    if (isKept) {
      await setCheckIn(
        db,
        member.id,
        id,
        true,
        new Date(atLocalTime(day, '19:00', member.timezone)),
      );
    }
  }
}

export async function seedChallenges(
  db: Db,
  { maya, priya }: Cast,
  crowd: Crowd,
  now: Date,
): Promise<void> {
  const inDays = (days: number): string => shiftDay(localDay(now, maya.timezone), days);
  const longAgo = new Date(inDays(-WALKED_DAYS));

  async function open(
    rules: z.input<typeof challengeRulesSchema>,
    members: UserRow[],
  ): Promise<ChallengeRow> {
    const challenge = await createChallenge(db, challengeRulesSchema.parse(rules));
    await Promise.all(members.map((member) => joinChallenge(db, member, challenge.id, longAgo)));
    return challenge;
  }

  await Promise.all(
    crowd.all.map((member) => walk(db, member, eachDay(inDays(-WALKED_DAYS), inDays(0)), now)),
  );

  const everyone = [maya, priya, ...crowd.all];
  await open(
    {
      title: 'The long way round',
      description:
        'Three weeks of taking the stairs, the next stop and the scenic route. About 7,000 steps a day gets you there.',
      kind: 'steps',
      start: inDays(-11),
      end: inDays(9),
      target: 150_000,
    },
    everyone,
  );
  await open(
    {
      title: 'Two-week kick-off',
      kind: 'steps',
      start: inDays(-30),
      end: inDays(-17),
      target: 90_000,
    },
    everyone,
  );
  await open(
    {
      title: 'Weekend wander',
      kind: 'steps',
      start: inDays(-34),
      end: inDays(-33),
      target: 15_000,
    },
    everyone.slice(0, 3),
  );
  await open(
    {
      title: 'Every step counts',
      description: 'No tracker needed. Walks that you log by hand count too.',
      kind: 'steps',
      deviceOnly: false,
      start: inDays(-3),
      end: inDays(10),
      target: 50_000,
    },
    crowd.all.slice(8),
  );
  await open(
    {
      title: 'Canal path week',
      kind: 'steps',
      start: inDays(6),
      end: inDays(12),
      target: 60_000,
      place: { name: 'Manchester', latitude: 53.4808, longitude: -2.2426, radiusKm: 40 },
    },
    crowd.all.slice(0, 7),
  );

  const strollers = everyone.slice(0, 12);
  const habit = await open(
    {
      title: 'A walk after dinner',
      description: 'Ten minutes is enough. Check in when you are back.',
      kind: 'habit',
      start: inDays(-6),
      end: inDays(7),
      target: 10,
    },
    strollers,
  );
  await Promise.all(strollers.map((member) => keepHabit(db, member, habit, inDays(-1))));

  const runner = crowd.named['Marathon Mo'];
  await storeEntries(db, runner.id, [syncedDay(runner, inDays(-2), 61_480)], now);
}
