import type { UseQueryResult } from '@tanstack/react-query';
import { CHALLENGES_KEY } from '@/api/challenges';
import { COMMUNITY_KEY, COMMUNITY_PROFILE_KEY, MODERATION_KEY } from '@/api/community';
import { usePages, useRead, useWrite, type Pages, type Write } from '@/api/requests';
import type { CaseFile, QueueFilter, QueueItem, Subject } from '@/core/moderation/case';
import type { LogEntry, NewSanction, Verdict } from '@/core/moderation/decision';
import type { ModerationNotice } from '@/core/moderation/notice';
import type { NewReport } from '@/core/moderation/report';

/** A decision can change any feed or board. */
const AFTER_DECISION = [COMMUNITY_KEY, CHALLENGES_KEY];

/** A post, a comment or a leaderboard row. */
export interface Reportable {
  subject: Subject;
  id: string;
}

function pathOf({ subject, id }: Reportable): string {
  return subject === 'row' ? `/v1/leaderboard-rows/${id}` : `/v1/posts/${id}`;
}

export function useReport(target: Reportable): Write<NewReport> {
  return useWrite([MODERATION_KEY], (http, report: NewReport) =>
    http.post(`${pathOf(target)}/reports`, report),
  );
}

export function useNotices(): Pages<ModerationNotice> {
  return usePages(MODERATION_KEY, '/v1/community/notices', 'notices');
}

export function useMarkNoticesRead(): Write<string> {
  return useWrite([COMMUNITY_PROFILE_KEY], (http, upTo: string) =>
    http.post('/v1/community/notices/read', { upTo }),
  );
}

export function useAppeal(decisionId: string): Write<string> {
  return useWrite([MODERATION_KEY], (http, text: string) =>
    http.post(`/v1/decisions/${decisionId}/appeal`, { text }),
  );
}

export function useQueue(filter: QueueFilter): Pages<QueueItem> {
  return usePages(MODERATION_KEY, '/v1/cases', 'cases', { filter });
}

export function useQueueCount(): UseQueryResult<{ waiting: number; urgent: number }> {
  return useRead(MODERATION_KEY, '/v1/cases/count');
}

export function useCaseFile(id: string): UseQueryResult<CaseFile> {
  return useRead(MODERATION_KEY, `/v1/cases/${id}`);
}

export function useOpenCase(target: Reportable): Write<void, { id: string }> {
  return useWrite([], (http) => http.post(`${pathOf(target)}/case`, {}));
}

interface Judgement {
  verdict: Verdict;
  reportIds: string[];
}

export function useJudge(caseId: string): Write<Judgement> {
  return useWrite(AFTER_DECISION, (http, { verdict, reportIds }: Judgement) =>
    http.post(`/v1/cases/${caseId}/${verdict}`, { reportIds }),
  );
}

export function useSanction(caseId: string): Write<NewSanction> {
  return useWrite(AFTER_DECISION, (http, sanction: NewSanction) =>
    http.post(`/v1/cases/${caseId}/sanctions`, sanction),
  );
}

export type Reconsideration = 'reverse' | 'deny-appeal';

export function useReconsider(decisionId: string, outcome: Reconsideration): Write<string> {
  return useWrite(AFTER_DECISION, (http, reason: string) =>
    http.post(`/v1/decisions/${decisionId}/${outcome}`, { reason }),
  );
}

export function useModerationLog(): Pages<LogEntry> {
  return usePages(MODERATION_KEY, '/v1/decisions', 'decisions');
}
