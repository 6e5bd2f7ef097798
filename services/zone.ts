import { getCalendars } from 'expo-localization';

export function phoneZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
