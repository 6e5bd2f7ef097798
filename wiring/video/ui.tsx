import type { ReactNode } from 'react';
export function useBackgroundWork(): void {}
export function TodayTop(): ReactNode {
  return null;
}
export function MyConsults(): ReactNode {
  return null;
}
export function CoachCalendar(): ReactNode {
  return null;
}
