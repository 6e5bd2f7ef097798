import type { UseQueryResult } from '@tanstack/react-query';
import { CHALLENGES_KEY } from '@/api/challenges';
import { useRead, useWrite, type Write } from '@/api/requests';
import type { CommunityProfile } from '@/core/community/profile';

/** The keys of circles and moderation start with this one. */
export const COMMUNITY_KEY = ['community'];
export const COMMUNITY_PROFILE_KEY = [...COMMUNITY_KEY, 'profile'];
export const MODERATION_KEY = [...COMMUNITY_KEY, 'moderation'];

export function useCommunityProfile(): UseQueryResult<CommunityProfile> {
  return useRead(COMMUNITY_PROFILE_KEY, '/v1/community/me');
}

export function useChooseName(): Write<string> {
  return useWrite([COMMUNITY_KEY, CHALLENGES_KEY], (http, name: string) =>
    http.put('/v1/community/name', { name }),
  );
}

export function useAcceptTerms(): Write {
  return useWrite([COMMUNITY_PROFILE_KEY], (http) => http.post('/v1/community/terms', {}));
}
