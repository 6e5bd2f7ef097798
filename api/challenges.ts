import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { ENTRIES_KEY } from '@/api/entries';
import { usePages, useRead, useWrite, type Pages, type Write } from '@/api/requests';
import type { Badge } from '@/core/challenges/badges';
import type { Challenge, ChallengeRules } from '@/core/challenges/challenge';
import type { BoardRow, Leaderboard } from '@/core/challenges/leaderboard';
import type { Progress } from '@/core/challenges/progress';

export const CHALLENGES_KEY = [...ENTRIES_KEY, 'challenges'];
const LISTS_KEY = [...CHALLENGES_KEY, 'lists'];

const BOARD_REFRESH_MS = 10_000;

/** Other people keep walking, so a board is read again for as long as it is on screen. */
function useLive(): { refetchInterval: number | false } {
  return { refetchInterval: useIsFocused() && BOARD_REFRESH_MS };
}

export function useChallenges(): UseQueryResult<{ challenges: Challenge[] }> {
  return useRead(LISTS_KEY, '/v1/challenges');
}

export function useActiveChallenges(): UseQueryResult<{ challenges: Challenge[] }> {
  return useRead(LISTS_KEY, '/v1/challenges/active');
}

export function useBadges(): UseQueryResult<{ badges: Badge[] }> {
  return useRead(LISTS_KEY, '/v1/badges');
}

export function useChallenge(id: string): UseQueryResult<Challenge> {
  return useRead(CHALLENGES_KEY, `/v1/challenges/${id}`, useLive());
}

export function useProgress(id: string): UseQueryResult<Progress> {
  return useRead(CHALLENGES_KEY, `/v1/challenges/${id}/progress`, useLive());
}

export function useLeaderboard(id: string): UseQueryResult<Leaderboard> {
  return useRead(CHALLENGES_KEY, `/v1/challenges/${id}/leaderboard`, useLive());
}

export function useBoardRows(id: string): Pages<BoardRow> {
  return usePages(CHALLENGES_KEY, `/v1/challenges/${id}/rows`, 'rows', undefined, useLive());
}

export function useJoinChallenge(id: string): Write {
  return useWrite([CHALLENGES_KEY], (http) => http.post(`/v1/challenges/${id}/join`, {}));
}

export function useLeaveChallenge(id: string): Write {
  return useWrite([CHALLENGES_KEY], (http) => http.post(`/v1/challenges/${id}/leave`, {}));
}

export function useCheckIn(id: string): Write<boolean> {
  return useWrite([CHALLENGES_KEY], (http, done: boolean) =>
    http.put(`/v1/challenges/${id}/check-in`, { done }),
  );
}

export function useSaveChallenge(id?: string): Write<ChallengeRules> {
  return useWrite([CHALLENGES_KEY], (http, rules: ChallengeRules) =>
    id ? http.put(`/v1/challenges/${id}`, rules) : http.post('/v1/challenges', rules),
  );
}

export function useDeleteChallenge(id: string): Write {
  return useWrite([LISTS_KEY], (http) => http.delete(`/v1/challenges/${id}`));
}
