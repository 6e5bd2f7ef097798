import { z } from 'zod';
import { FREE_MESSAGES_A_DAY, type Exchange, type Question } from '@/core/aiCoach/exchange';
import { mayAdviseOnDose } from '@/core/aiCoach/medicines';
import { fixedReply, fixedReplyTo, type SafetySetting } from '@/core/aiCoach/safety';
import { adviceOnSigns } from '@/core/aiCoach/urgent';
import { requiredText } from '@/core/text';
import { localDay, shiftInstant } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import { lockUser } from '@/server/accounts/users';
import { askAiFor } from '@/server/ai/ask';
import { ABANDONED_AFTER_MS, allowanceOf } from '@/server/aiCoach/allowance';
import { exchangesOf } from '@/server/aiCoach/exchanges';
import { medicineNamesOf, weekOf } from '@/server/aiCoach/week';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';
import type { ServerServices } from '@/server/services';

const REMEMBERED_EXCHANGES = 6;

const answerSchema = z.object({
  text: requiredText(2000, 'The reply is empty.'),
  isAboutMedicines: z.boolean().default(false),
  mayBeLow: z.boolean().default(false),
});

/** The AI's marks can only add to our rules: they catch a wording that the rules do not know. */
function replacementFor(
  answer: z.infer<typeof answerSchema>,
  setting: SafetySetting,
): string | null {
  return fixedReply(
    answer.mayBeLow ? adviceOnSigns(setting) : null,
    answer.isAboutMedicines || mayAdviseOnDose(answer.text, setting.medicineNames),
  );
}

/** Takes one of the day's messages before the AI is asked, so that many at once cannot pass the limit. */
function reserve(db: Db, member: UserRow, question: Question, now: Date): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, member.id);
    await trx
      .deleteFrom('aiExchanges')
      .where('userId', '=', member.id)
      .where('reply', 'is', null)
      .where('sentAt', '<=', shiftInstant(now, -ABANDONED_AFTER_MS))
      .execute();

    const allowance = await allowanceOf(trx, member, now);
    if (allowance?.left === 0) {
      throw new Refusal(
        403,
        'daily_limit',
        `You have used today’s ${FREE_MESSAGES_A_DAY} free messages.`,
      );
    }
    await trx
      .insertInto('aiExchanges')
      .values({
        ...question,
        userId: member.id,
        isFixed: false,
        sentAt: now.toISOString(),
        countsUntil: allowance?.renewsAt,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new Refusal(409, 'being_answered', 'That message is still being answered.'),
      );
  });
}

async function answerByAi(
  { db, ai, now }: ServerServices,
  member: UserRow,
  { id, text }: Question,
  recent: Exchange[],
  setting: SafetySetting,
): Promise<void> {
  if (!member.aiConsent) {
    throw new Refusal(403, 'ai_consent_needed', 'Turn on the AI coach to ask it this.');
  }
  await reserve(db, member, { id, text }, now());
  try {
    const week = await weekOf(db, member, localDay(now(), member.timezone));
    // What we answered ourselves may have been written without consent, and stays with us.
    const history = recent
      .filter(({ isFixed }) => !isFixed)
      .map((earlier) => ({ text: earlier.text, reply: earlier.reply }))
      .reverse();
    const answer = await askAiFor(member, ai)(answerSchema, (client, signal) =>
      client.reply({ week, history, text }, signal),
    );
    const fixed = replacementFor(answer, setting);
    await db
      .updateTable('aiExchanges')
      .set({ reply: fixed ?? answer.text, isFixed: fixed !== null })
      .where('userId', '=', member.id)
      .where('id', '=', id)
      .execute();
  } catch (error) {
    await db
      .deleteFrom('aiExchanges')
      .where('userId', '=', member.id)
      .where('id', '=', id)
      .execute();
    throw error;
  }
}

/** Lows and medicines are answered first, whatever the consent, the limit or the AI's state. */
export async function answerQuestion(
  services: ServerServices,
  member: UserRow,
  question: Question,
): Promise<Exchange> {
  const { db } = services;
  const now = services.now();
  const exchange = exchangesOf(db, member.id).where('id', '=', question.id);
  const known = await exchange.executeTakeFirst();
  if (known) return known;

  const recent = await exchangesOf(db, member.id).limit(REMEMBERED_EXCHANGES).execute();
  const setting: SafetySetting = {
    now,
    zone: member.timezone,
    glucoseUnit: member.glucoseUnit,
    medicineNames: await medicineNamesOf(db, member.id),
    lastReply: recent[0]?.reply,
  };
  const reply = fixedReplyTo(question.text, setting);
  if (reply) {
    await db
      .insertInto('aiExchanges')
      .values({ ...question, userId: member.id, reply, isFixed: true, sentAt: now.toISOString() })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doNothing())
      .execute();
  } else {
    await answerByAi(services, member, question, recent, setting);
  }
  return exchange.executeTakeFirstOrThrow();
}
