import type { UseQueryResult } from '@tanstack/react-query';
import { CALENDAR_KEY } from '@/api/consults';
import { useRead, useWrite, type Write } from '@/api/requests';
import type { LiveSession, SessionPlan } from '@/core/liveSessions/session';

const SEAT_CHECK_MS = 15_000;

export function useLiveSessions(): UseQueryResult<{ sessions: LiveSession[] }> {
  return useRead(CALENDAR_KEY, '/v1/live-sessions', { refetchInterval: SEAT_CHECK_MS });
}

export function useScheduleSession(): Write<SessionPlan> {
  return useWrite([CALENDAR_KEY], (http, plan: SessionPlan) =>
    http.post('/v1/live-sessions', plan),
  );
}

export function useCancelSession(id: string): Write {
  return useWrite([CALENDAR_KEY], (http) => http.delete(`/v1/live-sessions/${id}`));
}
