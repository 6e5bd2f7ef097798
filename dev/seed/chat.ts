import { randomUUID } from 'node:crypto';
import { fixedTipFor, NUDGE_TIME, type NudgeSlot } from '@/core/aiCoach/nudge';
import { atLocalTime, localDay, MINUTE_MS, shiftDay, toInstant } from '@/core/time';
import type { Cast } from '@/dev/seed/cast';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';

type Line = [from: 'member' | 'coach', minutesAgo: number, text: string];

/** Its last line is unread. */
async function seedConversation(
  db: Db,
  { member, coach }: Record<'member' | 'coach', UserRow>,
  now: Date,
  lines: Line[],
): Promise<void> {
  const conversationId = randomUUID();
  await db
    .insertInto('conversations')
    .values({ id: conversationId, memberId: member.id, coachId: coach.id })
    .execute();
  const messages = lines.map(([from, minutesAgo, text], index) => {
    const [sender, recipient] = from === 'member' ? [member, coach] : [coach, member];
    const sentAt = toInstant(now.getTime() - minutesAgo * MINUTE_MS);
    return {
      id: randomUUID(),
      conversationId,
      senderId: sender.id,
      recipientId: recipient.id,
      text,
      sentAt,
      readAt: index < lines.length - 1 ? sentAt : null,
    };
  });
  await db.insertInto('messages').values(messages).execute();
}

async function seedNudges(db: Db, { id, timezone }: UserRow, now: Date): Promise<void> {
  const nudges = [-1, 0].map((days) => {
    const slot: NudgeSlot = { kind: 'daily', date: shiftDay(localDay(now, timezone), days) };
    const morning = Date.parse(atLocalTime(slot.date, NUDGE_TIME, timezone));
    const createdAt = toInstant(Math.min(morning, now.getTime()));
    return { ...slot, userId: id, text: fixedTipFor(slot), createdAt, askAiAt: createdAt };
  });
  await db.insertInto('nudges').values(nudges).execute();
}

export async function seedChat(db: Db, cast: Cast, now: Date): Promise<void> {
  await seedConversation(db, { member: cast.maya, coach: cast.nutritionist }, now, [
    ['member', 1700, 'Porridge sends me high by ten every time. Do I have to give it up?'],
    ['coach', 1620, 'Not at all. Try jumbo oats, with Greek yogurt and a handful of walnuts.'],
    ['member', 190, 'Tried it today, and the curve was much flatter!'],
    ['coach', 45, 'Lovely. Keep it the same for three mornings, and we can compare.'],
  ]);
  await seedConversation(db, { member: cast.maya, coach: cast.doctor }, now, [
    ['coach', 1500, 'I saw the low on your sensor, Maya. How are you feeling?'],
    ['member', 1470, 'Fine now, thanks. It came after a long run.'],
    ['member', 20, 'Could we go over my plan for running days at the next consult?'],
  ]);
  for (const member of [cast.maya, cast.george, cast.priya]) await seedNudges(db, member, now);
}
