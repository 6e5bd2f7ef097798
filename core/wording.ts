import {
  daysBetween,
  formatInZone,
  HOUR_MS,
  localDay,
  MINUTE_MS,
  msBetween,
  type Moment,
} from '@/core/time';

const counts = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatCount(count: number): string {
  return counts.format(count);
}

export function plural(count: number, one: string, many: string = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function formatDuration(minutes: number): string {
  const hours = Math.floor(Math.round(minutes) / 60);
  const rest = Math.round(minutes) % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

export function formatTime(moment: Moment, zone: string): string {
  return formatInZone(moment, zone, 'h:mm a');
}

export function formatClockTime(clockTime: string): string {
  return formatTime(`2000-01-01T${clockTime}Z`, 'UTC');
}

export function formatDay(day: string, pattern: string = 'MMM d'): string {
  return formatInZone(day, 'UTC', pattern);
}

export function describeDay(day: string, today: string): string {
  const daysAhead = daysBetween(today, day);
  if (daysAhead === 0) return 'Today';
  if (daysAhead === -1) return 'Yesterday';
  if (daysAhead === 1) return 'Tomorrow';
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, isThisYear ? 'EEE, MMM d' : 'MMM d, yyyy');
}

export function describeMoment(moment: Moment, now: Date, zone: string): string {
  return `${describeDay(localDay(moment, zone), localDay(now, zone))}, ${formatTime(moment, zone)}`;
}

export function describeAge(moment: Moment, now: Date): string {
  const age = msBetween(moment, now);
  if (age < MINUTE_MS) return 'just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  const hours = Math.floor(age / HOUR_MS);
  return hours < 24 ? `${hours} h ago` : `${plural(Math.floor(hours / 24), 'day')} ago`;
}

/** `America/New_York` as "New York". */
export function describeZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
