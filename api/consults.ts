import type { UseQueryResult } from '@tanstack/react-query';
import { useKeptList } from '@/api/kept';
import { ME_KEY } from '@/api/me';
import { useRead, useWrite, type Write } from '@/api/requests';
import type { Specialty } from '@/core/coaches/coach';
import { CALENDAR, type Booking, type Consult } from '@/core/consults/consult';
import type { WeeklyHours } from '@/core/consults/hours';
import type { Openings } from '@/core/consults/slots';
import { CONSULTS } from '@/storage/consults';

export const CALENDAR_KEY = [CALENDAR];

/** Kept on the phone, so that opening the app offline does not cancel their reminders. */
export function useConsults(): UseQueryResult<Consult[]> {
  return useKeptList(
    [...CALENDAR_KEY, 'consults'],
    CONSULTS,
    async (http) => (await http.get<{ consults: Consult[] }>('/v1/consults')).data.consults,
  );
}

export function useOpenings(specialty: Specialty): UseQueryResult<Openings> {
  return useRead(CALENDAR_KEY, '/v1/slots', { params: { specialty } });
}

export function useBookConsult(): Write<Booking> {
  return useWrite([CALENDAR_KEY, ME_KEY], (http, booking: Booking) =>
    http.post('/v1/consults', booking),
  );
}

export function useCancelConsult(id: string): Write {
  return useWrite([CALENDAR_KEY], (http) => http.post(`/v1/consults/${id}/cancel`, {}));
}

export function useWeeklyHours(): UseQueryResult<WeeklyHours> {
  return useRead(CALENDAR_KEY, '/v1/coach/hours');
}

export function usePublishHours(): Write<WeeklyHours> {
  return useWrite([CALENDAR_KEY], (http, hours: WeeklyHours) => http.put('/v1/coach/hours', hours));
}
