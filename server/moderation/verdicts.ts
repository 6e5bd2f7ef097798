import { MUTE_MS, UPHELD_REPORTS_TO_HIDE, type Verdict } from '@/core/moderation/decision';
import { isAutomatic, REASON_LABELS } from '@/core/moderation/report';
import { shiftInstant } from '@/core/time';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';
import { hear, type Moderator } from '@/server/moderation/cases';
import { logDecision, standingIn, type Hearing } from '@/server/moderation/decisions';
import { impose } from '@/server/moderation/enforce';
import { notify } from '@/server/moderation/notices';
import type { ReportRow } from '@/server/moderation/tables';

const STATE_AFTER = { uphold: 'upheld', dismiss: 'dismissed' } as const;

export function reportsIn(
  { trx, theCase }: Hearing,
  state: ReportRow['state'],
): Promise<ReportRow[]> {
  return trx
    .selectFrom('reports')
    .selectAll()
    .where('caseId', '=', theCase.id)
    .where('state', '=', state)
    .orderBy('createdAt')
    .execute();
}

/** The word filter's own report is not one of the three. */
export async function upheldFromMembers(hearing: Hearing): Promise<ReportRow[]> {
  const upheld = await reportsIn(hearing, 'upheld');
  return upheld.filter(({ reason }) => !isAutomatic(reason));
}

export async function setReportState(
  { trx, now }: Hearing,
  id: string,
  state: ReportRow['state'],
): Promise<void> {
  const report = await trx
    .updateTable('reports')
    .set({ state })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!report?.reporterId) return;
  await notify(
    trx,
    { userId: report.reporterId, kind: 'outcome', caseId: report.caseId, aboutId: id },
    now,
  );
}

/** Three upheld reports hide a post and mute its author for 7 days. */
async function hideIfDue(hearing: Hearing): Promise<void> {
  const upheld = await upheldFromMembers(hearing);
  if (hearing.theCase.subject === 'row' || upheld.length < UPHELD_REPORTS_TO_HIDE) return;
  const standing = await standingIn(hearing);
  if (standing.some(({ action }) => action === 'hide')) return;

  const reasons = new Set(upheld.map(({ reason }) => REASON_LABELS[reason]));
  await impose(hearing, {
    action: 'hide',
    reason: [...reasons].join(', '),
    mutedUntil: shiftInstant(hearing.now, MUTE_MS),
  });
}

export async function judge(
  hearing: Hearing,
  reports: ReportRow[],
  verdict: Verdict,
): Promise<void> {
  for (const { id, reason, day } of reports) {
    await setReportState(hearing, id, STATE_AFTER[verdict]);
    await logDecision(hearing, {
      action: verdict,
      reportId: id,
      reason: REASON_LABELS[reason],
      day,
    });
  }
  await hideIfDue(hearing);
}

function findReport(db: Db, id: string): Promise<ReportRow> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('report'));
}

/** The same verdict twice counts once. A different one needs the first to be reversed. */
export async function judgeReport(
  db: Db,
  id: string,
  verdict: Verdict,
  moderator: Moderator,
): Promise<ReportRow> {
  const asFiled = await findReport(db, id);
  await hear(db, asFiled.caseId, moderator, async (hearing) => {
    const report = await findReport(hearing.trx, id);
    if (report.state === STATE_AFTER[verdict]) return;
    if (report.state !== 'open') {
      throw new Refusal(409, 'already_decided', `That report was already ${report.state}.`);
    }
    await judge(hearing, [report], verdict);
  });
  return { ...asFiled, state: STATE_AFTER[verdict] };
}

/** With `reportIds`, a report that arrived while the admin was reading stays open. */
export function judgeCase(
  db: Db,
  caseId: string,
  { verdict, reportIds }: { verdict: Verdict; reportIds?: string[] },
  moderator: Moderator,
): Promise<void> {
  return hear(db, caseId, moderator, async (hearing) => {
    const open = await reportsIn(hearing, 'open');
    await judge(
      hearing,
      open.filter(({ id }) => !reportIds || reportIds.includes(id)),
      verdict,
    );
  });
}
