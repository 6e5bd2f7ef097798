import type { UseQueryResult } from '@tanstack/react-query';
import { ME_KEY } from '@/api/me';
import { useRead, useWrite, type Write } from '@/api/requests';
import { useLocalDay } from '@/context/clock';
import type { Person } from '@/core/accounts/user';
import type { Enrollment, EnrollmentState } from '@/core/programs/enrollment';
import type { ListedProgram, Program, ProgramDraft } from '@/core/programs/program';

const PROGRAMS_KEY = [...ME_KEY, 'programs'];

export function usePrograms(memberId?: string): UseQueryResult<{ programs: ListedProgram[] }> {
  return useRead(PROGRAMS_KEY, '/v1/programs', { params: { memberId } });
}

export function useProgram(id: string): UseQueryResult<Program> {
  return useRead(PROGRAMS_KEY, `/v1/programs/${id}`);
}

export function useEnrollments(person: Person): UseQueryResult<{ enrollments: Enrollment[] }> {
  return useRead([...PROGRAMS_KEY, useLocalDay(person.timezone)], '/v1/enrollments', {
    params: { memberId: person.id },
  });
}

export function useJoinProgram(id: string): Write {
  return useWrite([PROGRAMS_KEY], (http) => http.post(`/v1/programs/${id}/join`, {}));
}

export function useChangeEnrollment(id: string): Write<EnrollmentState> {
  return useWrite([PROGRAMS_KEY], (http, state: EnrollmentState) =>
    http.patch(`/v1/enrollments/${id}`, { state }),
  );
}

export function useLeaveProgram(enrollmentId: string): Write {
  return useWrite([PROGRAMS_KEY], (http) =>
    http.patch(`/v1/enrollments/${enrollmentId}`, { state: 'left' }),
  );
}

export function useTickTask(enrollmentId: string, taskId: string): Write<boolean> {
  return useWrite([PROGRAMS_KEY], (http, isDone: boolean) =>
    http.put(`/v1/enrollments/${enrollmentId}/tasks/${taskId}`, { isDone }),
  );
}

export function useSaveProgram(id?: string): Write<ProgramDraft> {
  return useWrite([PROGRAMS_KEY], (http, draft: ProgramDraft) =>
    id ? http.put(`/v1/programs/${id}`, draft) : http.post('/v1/programs', draft),
  );
}

export function useInviteToProgram(memberId: string): Write<string> {
  return useWrite([PROGRAMS_KEY], (http, id: string) =>
    http.post(`/v1/programs/${id}/invitation`, { memberId }),
  );
}

export function useDeclineInvitation(id: string): Write {
  return useWrite([PROGRAMS_KEY], (http) => http.delete(`/v1/programs/${id}/invitation`));
}
