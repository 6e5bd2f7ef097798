import { sql } from 'kysely';
import { z } from 'zod';
import { mayAdviseOnDose } from '@/core/aiCoach/medicines';
import type { NudgeSlot } from '@/core/aiCoach/nudge';
import { requiredText } from '@/core/text';
import { DAY_MS, MINUTE_MS, shiftDay, shiftInstant } from '@/core/time';
import { findUser } from '@/server/accounts/directory';
import { askAiFor } from '@/server/ai/ask';
import { deliverNudges } from '@/server/aiCoach/nudges';
import { medicineNamesOf, weekOf } from '@/server/aiCoach/week';
import { Refusal } from '@/server/http/refusal';
import type { Job } from '@/server/jobs/job';
import type { ServerServices } from '@/server/services';

const AI_REQUESTS_AT_ONCE = 4;
const ASK_AGAIN_AFTER_MS = 30 * MINUTE_MS;

const answerSchema = z.object({ text: requiredText(800, 'The nudge is empty.') });

type Claimed = NudgeSlot & { id: string; userId: string };

/** Takes the tip that has waited longest, and sends it to the back of the line in case this try fails. */
async function claimTip({ db, now }: ServerServices, dueBy: Date): Promise<Claimed | undefined> {
  const { rows } = await sql<Claimed>`
    update nudges set ask_ai_at = ${shiftInstant(now(), ASK_AGAIN_AFTER_MS)}
    where id = (
      select nudges.id from nudges join users on users.id = user_id
      where is_fixed and ai_consent and ask_ai_at <= ${dueBy}
        and nudges.created_at > ${shiftInstant(now(), -DAY_MS)}
      order by ask_ai_at
      limit 1
      for update of nudges skip locked
    )
    returning id, user_id, date, kind
  `.execute(db);
  return rows[0];
}

async function replaceTip(
  { db, ai }: ServerServices,
  { id, userId, date, kind }: Claimed,
): Promise<void> {
  const member = await findUser(db, userId);
  const week = await weekOf(db, member, shiftDay(date, -1));
  const { text } = await askAiFor(member, ai)(answerSchema, (client, signal) =>
    client.writeNudge({ week, kind }, signal),
  );
  if (mayAdviseOnDose(text, await medicineNamesOf(db, userId))) return;
  await db
    .updateTable('nudges')
    .set({ text, isFixed: false, readAt: null })
    .where('id', '=', id)
    .execute();
}

export const deliverNudgesJob: Job = {
  name: 'deliver-nudges',
  // Every zone's 07:00 falls on a quarter of an hour.
  cron: '*/15 * * * *',
  run: ({ db, now }) => deliverNudges(db, now()),
};

/** A job of its own, so that a slow AI holds up nobody's tip. */
export const writeNudgesJob: Job = {
  name: 'write-nudges',
  cron: '* * * * *',
  async run(services, stopping) {
    if (!services.ai) return;
    const startedAt = services.now();
    const faults: unknown[] = [];

    async function workThroughTips(): Promise<void> {
      while (!stopping?.aborted) {
        const tip = await claimTip(services, startedAt);
        if (!tip) return;
        await replaceTip(services, tip).catch((error: unknown) => {
          if (!(error instanceof Refusal)) faults.push(error);
        });
      }
    }

    await Promise.all(Array.from({ length: AI_REQUESTS_AT_ONCE }, workThroughTips));
    if (faults.length > 0) throw faults[0];
  },
};
