import { zoneClock } from '@/core/medicines/zoneClock';
import { atLocalTime, eachDay } from '@/core/time';

test.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])(
  'agrees with atLocalTime on every day of a year in %s',
  (zone) => {
    const year = (at) =>
      eachDay('2027-01-01', '2027-12-31').flatMap((day) =>
        ['02:15', '20:00'].map((time) => at(day, time, zone)),
      );

    expect(year(zoneClock(zone).at)).toEqual(year(atLocalTime));
  },
);
