import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useRead } from '@/api/requests';
import type { ListedPerson } from '@/core/accounts/directory';

export const PEOPLE_KEY = ['people'];

export function usePeopleSearch(search: string): UseQueryResult<{ people: ListedPerson[] }> {
  return useRead<{ people: ListedPerson[] }>(PEOPLE_KEY, '/v1/people', {
    params: { search },
    placeholderData: keepPreviousData,
  });
}
