import fc from 'fast-check';
import { WEEKDAYS } from '@/core/consults/hours';
import { freeStarts } from '@/core/consults/slots';

const ZONES = [
  'Europe/London',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

test("every slot reads as the published day and time on the coach's own clock", () => {
  const anyNow = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...ZONES),
      fc.constantFrom(...WEEKDAYS),
      anyNow,
      (timeZone, weekday, now) => {
        const wall = new Intl.DateTimeFormat('en-GB', {
          timeZone,
          weekday: 'long',
          hour: '2-digit',
          minute: '2-digit',
        });
        const starts = freeStarts([{ weekday, from: '23:00', to: '00:00' }], timeZone, [], now);
        expect(new Set(starts.map((start) => wall.format(new Date(start))))).toEqual(
          new Set([`${weekday} 23:00`, `${weekday} 23:30`]),
        );
      },
    ),
  );
});

test.each([
  ['2027-03-28', 4],
  ['2027-10-31', 8],
])('midnight to 03:00 in London on %s, when clocks change, has %i slots', (day, count) => {
  const hours = [
    { weekday: 'Sunday', from: '00:00', to: '01:30' },
    { weekday: 'Sunday', from: '01:30', to: '03:00' },
  ];
  const dayBefore = new Date(Date.parse(day) - 86_400_000);

  const starts = freeStarts(hours, 'Europe/London', [], dayBefore);

  expect(starts.filter((start) => start < `${day}T12`)).toHaveLength(count);
});
