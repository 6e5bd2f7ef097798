import type { ReactNode } from 'react';
export function useBackgroundWork(): void {}
export function TodayNudge(): ReactNode {
  return null;
}
export function AiCoachCard(): ReactNode {
  return null;
}
export function CoachChats(): ReactNode {
  return null;
}
export function AdminRows(): ReactNode {
  return null;
}
export function useUnreadCount(): number {
  return 0;
}
