import type { FiledReport, NewReport } from '@/core/moderation/report';
import { HOUR_MS, shiftInstant } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import { lockUser } from '@/server/accounts/users';
import { findParticipation } from '@/server/challenges/participations';
import { readPost } from '@/server/circles/read';
import { ensureProfile } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';
import { addReport, caseOfPost, caseOfRow } from '@/server/moderation/cases';
import { notify } from '@/server/moderation/notices';
import type { ReportRow } from '@/server/moderation/tables';

const REPORTS_PER_HOUR = 120;

async function checkMayReport(
  db: Db,
  reporterId: string,
  memberId: string,
  now: Date,
): Promise<void> {
  if (reporterId === memberId) throw new Refusal(400, 'own_report', 'You cannot report yourself.');
  await ensureProfile(db, reporterId);
  const recent = await db
    .selectFrom('reports')
    .select('createdAt')
    .where('reporterId', '=', reporterId)
    .where('createdAt', '>', shiftInstant(now, -HOUR_MS))
    .execute();
  if (recent.length >= REPORTS_PER_HOUR) {
    throw new Refusal(
      429,
      'too_many_reports',
      `You can send ${REPORTS_PER_HOUR} reports an hour. Please try again later.`,
    );
  }
}

function reportsBy(trx: Db, reporterId: string, caseId: string): Promise<ReportRow[]> {
  return trx
    .selectFrom('reports')
    .selectAll()
    .where('caseId', '=', caseId)
    .where('reporterId', '=', reporterId)
    .execute();
}

/** One report a member a post: a second gives back the first. */
export async function reportPost(
  db: Db,
  reporter: UserRow,
  postId: string,
  sent: NewReport,
  now: Date,
): Promise<FiledReport> {
  const post = await readPost(db, reporter, postId);
  await checkMayReport(db, reporter.id, post.authorId, now);

  return db.transaction().execute(async (trx) => {
    await lockUser(trx, post.authorId);
    const { id: caseId } = await caseOfPost(trx, post);
    const [earlier] = await reportsBy(trx, reporter.id, caseId);
    if (earlier) return { ...earlier, postId };

    if (sent.reason === 'self-harm') {
      await notify(trx, { userId: post.authorId, kind: 'support', caseId, aboutId: caseId }, now);
    }
    return { ...(await addReport(trx, { ...sent, caseId, reporterId: reporter.id }, now)), postId };
  });
}

/** A row changes, so once a report is decided its member may report a new name or total. */
export async function reportRow(
  db: Db,
  reporterId: string,
  rowId: string,
  sent: NewReport,
  now: Date,
): Promise<FiledReport> {
  const row = await findParticipation(db, rowId);
  if (row.hasLeft || row.disqualified) throw notFound('leaderboard row');
  await checkMayReport(db, reporterId, row.userId, now);

  return db.transaction().execute(async (trx) => {
    await lockUser(trx, row.userId);
    const { id: caseId } = await caseOfRow(trx, row);
    const seen =
      sent.reason === 'name'
        ? { seenName: (await ensureProfile(trx, row.userId)).name, seenAmount: null }
        : { seenName: null, seenAmount: row.total };
    const isRepeated = ({ reason, state, seenName, seenAmount }: ReportRow): boolean =>
      reason === sent.reason &&
      (state === 'open' || (seenName === seen.seenName && seenAmount === seen.seenAmount));

    const earlier = (await reportsBy(trx, reporterId, caseId)).find(isRepeated);
    const report = earlier ?? (await addReport(trx, { ...sent, ...seen, caseId, reporterId }, now));
    return { ...report, postId: null };
  });
}
