import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { atLocalTime, formatInZone } from '@/core/time';

// Leaves Intl as bare as Hermes has it, and then loads what the phone loads.
beforeAll(async () => {
  for (const missing of [
    'Locale',
    'PluralRules',
    'ListFormat',
    'RelativeTimeFormat',
    'Segmenter',
    'DisplayNames',
    'supportedValuesOf',
  ]) {
    delete Intl[missing];
  }
  delete Intl.NumberFormat.prototype.formatToParts;
  await import('@/services/intl');
});

test.each([
  ['Asia/Kolkata', '17:30'],
  ['Asia/Calcutta', '17:30'],
  ['America/St_Johns', '09:30'],
  ['Europe/London', '13:00'],
  ['GMT', '12:00'],
  ['UTC', '12:00'],
])("with the phone's Intl, noon UTC in July is on time in %s", (zone, clockTime) => {
  expect(formatInZone('2027-07-01T12:00Z', zone, 'HH:mm')).toBe(clockTime);
});

test("with the phone's Intl, every zone that Settings offers can be used", () => {
  const wrong = zoneNames.filter(
    (zone) => formatInZone(atLocalTime('2027-01-15', '08:00', zone), zone, 'HH:mm') !== '08:00',
  );

  expect(wrong).toEqual([]);
});
