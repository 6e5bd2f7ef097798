import { keepPreviousData, replaceEqualDeep, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ENTRIES_KEY } from '@/api/entries';
import { useAdherence } from '@/api/medicines';
import { useRead } from '@/api/requests';
import type { Adherence } from '@/core/medicines/adherence';
import type { Period } from '@/core/time';
import type { DayDetail } from '@/core/trends/day';
import type { GlucoseTrend, TypicalDay } from '@/core/trends/glucose';
import type { Indicators } from '@/core/trends/indicators';
import type { MealRanking, MealResponse } from '@/core/trends/meals';
import type { DoctorReport } from '@/core/trends/report';

/** The last reply stays up while that for other days loads. */
function useTrend<Reply>(name: string, params: object): UseQueryResult<Reply> {
  return useRead<Reply>(ENTRIES_KEY, `/v1/trends/${name}`, {
    params,
    placeholderData: keepPreviousData,
  });
}

export interface Overview {
  period: Period;
  glucose: GlucoseTrend;
  typicalDay: TypicalDay;
  indicators: Indicators;
  adherence: Adherence;
}

interface OverviewQuery {
  data: Overview | undefined;
  /** The data is still that of the period chosen before. */
  isPlaceholderData: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** Its four reads change period together, so that no chart is drawn on another period's axis. */
export function useOverview(memberId: string, period: Period): OverviewQuery {
  const params = { memberId, ...period };
  const reads = [
    useTrend<GlucoseTrend>('glucose', params),
    useTrend<TypicalDay>('typical-day', params),
    useTrend<Indicators>('indicators', params),
    useAdherence(memberId, period),
  ] as const;
  const [{ data: glucose }, { data: typicalDay }, { data: indicators }, { data: adherence }] =
    reads;
  const error = reads.find((read) => read.error)?.error;
  const hasArrived =
    glucose &&
    typicalDay &&
    indicators &&
    adherence &&
    !reads.some((read) => read.isPlaceholderData);

  const [kept, setKept] = useState<Overview>();
  const shown = hasArrived
    ? replaceEqualDeep(kept, { period, glucose, typicalDay, indicators, adherence })
    : kept;
  if (shown !== kept) setKept(shown);

  return {
    data: error && !hasArrived ? undefined : shown,
    isPlaceholderData: !hasArrived,
    error,
    refetch: () => Promise.all(reads.map((read) => read.refetch())),
  };
}

export function useDayDetail(memberId: string, day: string): UseQueryResult<DayDetail> {
  return useTrend('day', { memberId, day });
}

export function useMealRanking(memberId: string, period: Period): UseQueryResult<MealRanking> {
  return useTrend('meals', { memberId, ...period });
}

export function useMealResponse(mealId: string): UseQueryResult<MealResponse> {
  return useRead(ENTRIES_KEY, `/v1/trends/meals/${mealId}`);
}

/** Read afresh each time it is opened, since it also holds medicines and the profile. */
export function useDoctorReport(memberId: string, period: Period): UseQueryResult<DoctorReport> {
  return useRead(ENTRIES_KEY, '/v1/trends/report', { params: { memberId, ...period }, gcTime: 0 });
}
