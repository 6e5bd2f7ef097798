import { useState } from 'react';
import { useLocalDay } from '@/context/clock';
import { periodOfDays, shiftDay, type Period } from '@/core/time';

export const SPANS = { '7': '7 days', '30': '30 days', '90': '90 days' };

export interface DayChoice {
  today: string;
  day: string;
  setDay: (day: string) => void;
}

/** Never after today. Left on today, it moves on at midnight. */
export function useChosenDay(zone: string, initialDay?: string): DayChoice {
  const today = useLocalDay(zone);
  const ifPast = (day?: string): string | undefined => (day && day < today ? day : undefined);
  const [pastDay, setPastDay] = useState(ifPast(initialDay));
  return { today, day: pastDay ?? today, setDay: (day) => setPastDay(ifPast(day)) };
}

/** `day` is the period's last. */
export interface PeriodChoice extends DayChoice {
  span: string;
  setSpan: (span: string) => void;
  period: Period;
}

export function usePeriod(zone: string, initialSpan: string, initialDay?: string): PeriodChoice {
  const [span, setSpan] = useState(initialSpan);
  const chosen = useChosenDay(zone, initialDay);
  const period = periodOfDays(shiftDay(chosen.day, 1 - Number(span)), chosen.day, zone);
  return { ...chosen, span, setSpan, period };
}
