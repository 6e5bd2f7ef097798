import type { UseQueryResult } from '@tanstack/react-query';
import { ME_KEY } from '@/api/me';
import { usePages, useRead, useWrite, type Pages, type Write } from '@/api/requests';
import type { Allowance, Exchange, Question, ReportedReply } from '@/core/aiCoach/exchange';
import type { Nudge } from '@/core/aiCoach/nudge';
import { MINUTE_MS } from '@/core/time';

const NUDGES_KEY = ['nudges'];
const EXCHANGES_KEY = ['aiExchanges'];
const ALLOWANCE_KEY = [...ME_KEY, 'aiAllowance'];
const REPORTS_KEY = ['aiReports'];

export function useNudges(): UseQueryResult<{ nudges: Nudge[] }> {
  return useRead(NUDGES_KEY, '/v1/nudges', { refetchInterval: 2 * MINUTE_MS });
}

export function useMarkNudgesRead(): Write {
  return useWrite([NUDGES_KEY], (http) => http.post('/v1/nudges/read', {}));
}

export function useExchanges(): Pages<Exchange> {
  return usePages(EXCHANGES_KEY, '/v1/ai-coach/messages', 'messages');
}

/** Null with Premium, and until it is known. */
export function useAllowance(): Allowance | null {
  const { data } = useRead<{ allowance: Allowance | null }>(
    ALLOWANCE_KEY,
    '/v1/ai-coach/allowance',
  );
  return data?.allowance ?? null;
}

export function useAskAiCoach(): Write<Question, Exchange> {
  return useWrite([EXCHANGES_KEY, ALLOWANCE_KEY], (http, question: Question) =>
    http.post('/v1/ai-coach/messages', question),
  );
}

export function useReportReply(replyId: string): Write {
  return useWrite([EXCHANGES_KEY, NUDGES_KEY], (http) =>
    http.post('/v1/ai-coach/reports', { replyId }),
  );
}

export function useReportedReplies(): Pages<ReportedReply> {
  return usePages(REPORTS_KEY, '/v1/ai-coach/reports', 'reports');
}

export function useMarkReviewed(id: string): Write {
  return useWrite([REPORTS_KEY], (http) => http.post(`/v1/ai-coach/reports/${id}/review`, {}));
}
