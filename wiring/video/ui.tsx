export { CoachCalendar } from '@/components/consults/CoachCalendar';
export { ConsultNotices as TodayTop } from '@/components/consults/ConsultNotices';
export { MyConsults } from '@/components/consults/MyConsults';
export function useBackgroundWork(): void {}
