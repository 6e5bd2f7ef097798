import { REVIEW_ABOVE_STEPS } from '@/core/challenges/challenge';
import type { Participation } from '@/server/challenges/participations';
import { daysOf } from '@/server/challenges/totals';
import type { Db } from '@/server/database/connect';
import { addReport, caseOfRow, refreshCase } from '@/server/moderation/cases';
import type { ReportRow } from '@/server/moderation/tables';

/** A day that was already reviewed comes back only if it has grown by more than an evening's walk. */
const REVIEW_AGAIN_AFTER_STEPS = 10_000;

function covers({ state, seenAmount }: ReportRow, amount: number): boolean {
  return state === 'open' || amount <= (seenAmount ?? 0) + REVIEW_AGAIN_AFTER_STEPS;
}

/** Sends a member's very large days to the queue, and takes back those that they have corrected. */
export async function reviewBigDays(
  trx: Db,
  participation: Participation,
  now: Date,
): Promise<void> {
  const days = await daysOf(trx, participation);
  const bigDays = days.filter(({ amount }) => amount > REVIEW_ABOVE_STEPS);
  const reports = await trx
    .selectFrom('reports')
    .innerJoin('cases', 'cases.id', 'reports.caseId')
    .selectAll('reports')
    .where('participationId', '=', participation.id)
    .where('reason', '=', 'big-day')
    .execute();

  for (const { id, caseId, state, day } of reports) {
    if (state !== 'open' || bigDays.some((big) => big.day === day)) continue;
    await trx.deleteFrom('reports').where('id', '=', id).execute();
    await refreshCase(trx, caseId);
  }

  for (const { day, amount, struck } of bigDays) {
    if (struck || reports.some((report) => report.day === day && covers(report, amount))) continue;
    const { id: caseId } = await caseOfRow(trx, participation);
    await addReport(trx, { caseId, reason: 'big-day', day, seenAmount: amount }, now);
  }
}
