import { isSanction, UPHELD_REPORTS_TO_HIDE } from '@/core/moderation/decision';
import { claimName, ensureProfile } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';
import { hear, type Moderator } from '@/server/moderation/cases';
import { logDecision, standingIn, type Hearing } from '@/server/moderation/decisions';
import { enforce, tellMember } from '@/server/moderation/enforce';
import type { DecisionRow } from '@/server/moderation/tables';
import { setReportState, upheldFromMembers } from '@/server/moderation/verdicts';

/** A name that the member has chosen since is left alone. */
async function restoreName({ trx, theCase }: Hearing, name: string): Promise<void> {
  const { isAlias } = await ensureProfile(trx, theCase.memberId);
  if (isAlias) await claimName(trx, theCase.memberId, { name, isAlias: false });
}

async function lift(
  hearing: Hearing,
  { id, formerName }: DecisionRow,
  reason: string,
): Promise<void> {
  await logDecision(hearing, { action: 'reverse', reverses: id, reason });
  await hearing.trx
    .updateTable('appeals')
    .set({ state: 'granted', answer: reason })
    .where('decisionId', '=', id)
    .execute();
  if (formerName) await restoreName(hearing, formerName);
  await enforce(hearing);
  await tellMember(hearing, id);
}

/** Left upheld, the reports behind a reversed hiding would hide the post again at the next verdict. */
async function overturnUpheld(hearing: Hearing, reason: string): Promise<void> {
  for (const { id, action, reportId } of await standingIn(hearing)) {
    if (action !== 'uphold' || !reportId) continue;
    await logDecision(hearing, { action: 'reverse', reverses: id, reason });
    await setReportState(hearing, reportId, 'dismissed');
  }
}

async function liftUnfoundedHiding(hearing: Hearing, reason: string): Promise<void> {
  const hiding = (await standingIn(hearing)).find(({ action }) => action === 'hide');
  const upheld = await upheldFromMembers(hearing);
  if (hiding && upheld.length < UPHELD_REPORTS_TO_HIDE) await lift(hearing, hiding, reason);
}

/** Undoes a decision and all that followed from it. A reversed verdict reopens its report. */
export async function reverseDecision(
  db: Db,
  id: string,
  reason: string,
  moderator: Moderator,
): Promise<void> {
  const { caseId } = await db
    .selectFrom('decisions')
    .select('caseId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('decision'));

  await hear(db, caseId, moderator, async (hearing) => {
    const decision = (await standingIn(hearing)).find((standing) => standing.id === id);
    if (!decision) return;

    if (isSanction(decision.action)) {
      if (decision.action === 'hide') await overturnUpheld(hearing, reason);
      await lift(hearing, decision, reason);
    } else if (decision.reportId) {
      await logDecision(hearing, { action: 'reverse', reverses: id, reason });
      await setReportState(hearing, decision.reportId, 'open');
      await liftUnfoundedHiding(hearing, reason);
    } else {
      throw new Refusal(
        409,
        'not_reversible',
        'That cannot be reversed. Make a new decision instead.',
      );
    }
  });
}
