import type { Post } from '@/core/circles/post';
import type { Reason } from '@/core/moderation/report';
import { HOUR_MS } from '@/core/time';
import type { Cast } from '@/dev/seed/cast';
import type { Crowd, CrowdName } from '@/dev/seed/crowd';
import type { UserRow } from '@/server/accounts/tables';
import { createCircle, joinCircle } from '@/server/circles/circles';
import { addComment, addPost } from '@/server/circles/write';
import type { Db } from '@/server/database/connect';
import { appeal } from '@/server/moderation/appeals';
import { standingDecisions } from '@/server/moderation/decisions';
import { reportPost } from '@/server/moderation/reports';
import { judgeReport } from '@/server/moderation/verdicts';

export async function seedCircles(
  db: Db,
  { maya, priya, admin }: Cast,
  { all, named }: Crowd,
  now: Date,
): Promise<void> {
  const ago = (hours: number): Date => new Date(now.getTime() - hours * HOUR_MS);
  const post = (circleId: string, name: CrowdName, hours: number, text: string): Promise<Post> =>
    addPost(db, named[name], { circleId, text }, ago(hours));
  const comment = ({ id }: Post, author: UserRow, hours: number, text: string): Promise<Post> =>
    addComment(db, author, id, { text }, ago(hours));
  const report = ({ id }: Post, reporter: UserRow, hours: number, reason: Reason, note = '') =>
    reportPost(db, reporter, id, { reason, note }, ago(hours));

  async function open(title: string, topic: string, members: UserRow[]): Promise<string> {
    const { id } = await createCircle(db, { title, topic, archived: false });
    await Promise.all(members.map((member) => joinCircle(db, member.id, id)));
    return id;
  }

  const insulin = await open(
    'Insulin life',
    'Sensors, night lows and everything else that nobody warned us about.',
    [maya, ...all],
  );
  const newly = await open(
    'Newly diagnosed',
    'No question is too basic. We all started here.',
    all.slice(0, 19),
  );
  const pcos = await open('PCOS together', 'Cycles, cravings, appointments and small wins.', [
    priya,
    ...all.slice(0, 12),
  ]);
  const kitchen = await open(
    'Kitchen table',
    'Meals that taste good and treat your glucose kindly.',
    [maya, priya, ...all.slice(0, 22)],
  );

  const lows = await post(
    insulin,
    'Night Owl Ri',
    5,
    'Third 3 a.m. low this week. I see my nurse on Friday, but I am so tired. How do you get back to sleep afterwards?',
  );
  await comment(
    lows,
    named['Nana Jo'],
    4,
    'Juice boxes on the bedside table, so I never have to face the kitchen light. Be gentle with yourself today.',
  );
  const cure = await comment(
    lows,
    named['Cure Coach'],
    3.5,
    'Insulin is what causes this. Stop it for a week and fast, and your body will reset itself.',
  );
  await comment(
    lows,
    maya,
    3,
    'Please don’t stop insulin. I took two weeks of overnight graphs to my appointment and it really helped.',
  );
  await report(
    cure,
    named['Nana Jo'],
    3,
    'dangerous-advice',
    'This could put someone with type 1 in hospital.',
  );
  await report(cure, maya, 2.5, 'dangerous-advice');

  const win = await post(
    insulin,
    'Hill Hannah',
    1,
    'A whole day in range, for the first time since I was diagnosed. Nobody at home gets why I am grinning, so I am telling you lot 🎉',
  );
  await comment(win, named.Bex, 0.5, 'We get it! Frame that graph.');
  await post(
    insulin,
    'Tomasz W',
    27,
    'Any tips for keeping a sensor on when you swim? Mine lasts about four days.',
  );

  const fingers = await post(
    newly,
    'Slow and Sure',
    8,
    'Two weeks in, and the finger pricks still make me flinch. Does it get easier?',
  );
  await comment(
    fingers,
    named['Dog Walker Dan'],
    7,
    'It does. Warm hands and the side of the fingertip made a big difference for me.',
  );
  await post(
    pcos,
    'Lena K',
    12,
    'Finally had a doctor who listened. If you have been brushed off, it is worth asking again.',
  );
  await post(
    kitchen,
    'Dev on Foot',
    20,
    'Swapped half the rice for lentils in my khichdi, and nobody at the table noticed.',
  );

  const advert = await post(
    kitchen,
    'Best Deals Daily',
    50,
    'Sugar-melting gummies, 40% off today only. Ask me for the link!',
  );
  for (const reporter of [maya, named.Bex, named['Lena K']]) {
    const { id } = await report(advert, reporter, 48, 'spam');
    await judgeReport(db, id, 'uphold', { adminId: admin.id, now: ago(46) });
  }
  const hiding = await standingDecisions(db).where('action', '=', 'hide').executeTakeFirstOrThrow();
  await appeal(
    db,
    named['Best Deals Daily'].id,
    hiding.id,
    'I was only sharing something that worked for me.',
    ago(30),
  );
}
