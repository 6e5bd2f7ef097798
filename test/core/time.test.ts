import fc from 'fast-check';
import {
  atLocalTime,
  formatInZone,
  HOUR_MS,
  instantSchema,
  localDay,
  msBetween,
  periodOfDays,
  zoneSchema,
} from '@/core/time';

test.each([
  ['Pacific/Auckland', '2027-03-10T23:30:00+13:00'],
  ['America/Los_Angeles', '2027-03-10T23:30:00-08:00'],
])('23:30 in %s is on that local day', (zone, instant) => {
  expect(localDay(instant, zone)).toBe('2027-03-10');
});

test('the day that clocks go forward lasts 23 hours', () => {
  const { from, to } = periodOfDays('2027-03-14', '2027-03-14', 'America/New_York');

  expect(msBetween(from, to)).toBe(23 * HOUR_MS);
});

test('every instant lies within the period of its local day', () => {
  const moments = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Santiago', 'Asia/Kathmandu');
  fc.assert(
    fc.property(moments, zones, (moment, zone) => {
      const day = localDay(moment, zone);
      const { from, to } = periodOfDays(day, day, zone);
      expect(from <= moment.toISOString() && moment.toISOString() < to).toBe(true);
    }),
  );
});

test('an instant with an offset is rewritten in UTC', () => {
  expect(instantSchema.parse('2027-03-10T09:00:00+02:00')).toBe('2027-03-10T07:00:00.000Z');
});

test.each(['Mars/Olympus', '+02:00', ''])('%j is not a time zone', (name) => {
  expect(zoneSchema.safeParse(name).success).toBe(false);
});

test.each([
  ['skipped', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['repeated', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('a %s time in New York is one instant', (_name, day, clockTime, instant) => {
  expect(atLocalTime(day, clockTime, 'America/New_York')).toBe(instant);
});

test.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])(
  'every hour of a year in %s reads as Intl has it',
  (timeZone) => {
    const intl = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const hours = Array.from({ length: 365 * 24 }, (_, hour) => Date.UTC(2027, 0, 1, hour, 15));

    expect(hours.map((time) => formatInZone(time, timeZone, 'yyyy-MM-dd HH:mm'))).toEqual(
      hours.map(intl.format),
    );
  },
);

test('an instant is refused when its offset takes it out of the supported years', () => {
  expect(instantSchema.safeParse('1900-01-01T00:00:00+05:00').success).toBe(false);
});
