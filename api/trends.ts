import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { ENTRIES_KEY } from '@/api/entries';
import { useRead } from '@/api/requests';
import type { Period } from '@/core/time';
import type { GlucoseTrend, Indicators } from '@/core/trends/trend';

export function useGlucoseTrend(memberId: string, period: Period): UseQueryResult<GlucoseTrend> {
  return useRead<GlucoseTrend>(ENTRIES_KEY, '/v1/trends/glucose', {
    params: { memberId, ...period },
    placeholderData: keepPreviousData,
  });
}

export function useIndicators(memberId: string, period: Period): UseQueryResult<Indicators> {
  return useRead<Indicators>(ENTRIES_KEY, '/v1/trends/indicators', {
    params: { memberId, ...period },
    placeholderData: keepPreviousData,
  });
}
