import type { UseQueryResult } from '@tanstack/react-query';
import { ME_KEY } from '@/api/me';
import { useRead, useWrite, type Write } from '@/api/requests';
import type { Person } from '@/core/accounts/user';
import type { Application, Approval, MyCoach, RosterCoach } from '@/core/coaches/coach';
import type { CoachedMember, MemberDetail } from '@/core/coaches/member';

const COACHES_KEY = [...ME_KEY, 'coaches'];
const FLAG_CHECK_MS = 20_000;

export function useMyCoaches(): UseQueryResult<{ coaches: MyCoach[] }> {
  return useRead(COACHES_KEY, '/v1/me/coaches');
}

export function useDismissNewCoach(): Write<string> {
  return useWrite([COACHES_KEY], (http, id: string) => http.post(`/v1/me/coaches/${id}/seen`, {}));
}

export function useLeaveCoach(): Write<string> {
  return useWrite([ME_KEY], (http, id: string) => http.delete(`/v1/me/coaches/${id}`));
}

export function useMyApplication(): UseQueryResult<{
  application: (Application & { approval: Approval }) | null;
}> {
  return useRead(COACHES_KEY, '/v1/me/application');
}

export function useApplyToCoach(): Write<Application> {
  return useWrite([COACHES_KEY], (http, application: Application) =>
    http.put('/v1/me/application', application),
  );
}

export function useCoachedMembers(): UseQueryResult<{ members: CoachedMember[] }> {
  return useRead(COACHES_KEY, '/v1/coach/members', { refetchInterval: FLAG_CHECK_MS });
}

export function useMemberDetail(id: string): UseQueryResult<MemberDetail> {
  return useRead(COACHES_KEY, `/v1/coach/members/${id}`, { refetchInterval: FLAG_CHECK_MS });
}

export function useMarkFlagsSeen(memberId: string): Write<string[]> {
  return useWrite([COACHES_KEY], (http, flagIds: string[]) =>
    http.post(`/v1/coach/members/${memberId}/seen`, { flagIds }),
  );
}

export function useRoster(): UseQueryResult<{ coaches: RosterCoach[] }> {
  return useRead(COACHES_KEY, '/v1/coaches');
}

export function useDecideApplication(coachId: string, isApproved: boolean): Write {
  return useWrite([COACHES_KEY], (http) =>
    http.put(`/v1/coaches/${coachId}/approval`, { isApproved }),
  );
}

export function useWaitingMembers(): UseQueryResult<{ people: Pick<Person, 'id' | 'name'>[] }> {
  return useRead(COACHES_KEY, '/v1/people/waiting');
}

export function useCoachesOf(memberId: string): UseQueryResult<{ coaches: MyCoach[] }> {
  return useRead(COACHES_KEY, `/v1/people/${memberId}/coaches`);
}

interface AssignmentChange {
  coachId: string;
  isAssigned: boolean;
}

export function useChangeAssignment(memberId: string): Write<AssignmentChange> {
  return useWrite([COACHES_KEY], (http, { coachId, isAssigned }: AssignmentChange) => {
    const path = `/v1/people/${memberId}/coaches/${coachId}`;
    return isAssigned ? http.put(path, {}) : http.delete(path);
  });
}
