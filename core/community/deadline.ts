import { formatInZone, type Moment } from '@/core/time';

/** When a mute ends or a board is final, as in "Mar 17, 2027 at 12:00 PM". */
export function formatDeadline(moment: Moment, zone: string): string {
  return formatInZone(moment, zone, "MMM d, yyyy 'at' h:mm a");
}
