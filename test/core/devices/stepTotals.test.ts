import { readStepTotals } from '@/core/devices/stepTotals';

const NOW = new Date('2027-03-10T12:00:00Z');
const read = (since, totals) => readStepTotals(since, async () => totals, NOW, 'Europe/Berlin');
const EARLIER = { '2027-03-09': 7000, '2027-03-10': 4000 };

test('only the days whose total changed are sent again', async () => {
  const { next } = await read(null, EARLIER);

  const { records } = await read(next, { ...EARLIER, '2027-03-10': 9000.4 });

  expect(records).toMatchObject([
    {
      deviceRecordId: 'steps:2027-03-10',
      takenAt: '2027-03-09T23:00:00.000Z',
      value: { steps: 9000 },
    },
  ]);
});

test('a day whose steps are gone is deleted', async () => {
  const { next } = await read(null, EARLIER);

  expect((await read(next, { ...EARLIER, '2027-03-09': 0 })).deletedIds).toEqual([
    'steps:2027-03-09',
  ]);
});

test('no steps at all, as after access is withdrawn, deletes nothing', async () => {
  const { next } = await read(null, EARLIER);

  expect((await read(next, {})).deletedIds).toEqual([]);
});

test('a day that has passed out of the 90 is kept', async () => {
  const since = JSON.stringify({ '2026-12-01': 5000, ...EARLIER });

  expect((await read(since, EARLIER)).deletedIds).toEqual([]);
});

test('after more than 90 days away, reading starts where it stopped', async () => {
  const totalsIn = vi.fn(async () => ({}));

  await readStepTotals(JSON.stringify({ '2026-06-01': 5000 }), totalsIn, NOW, 'UTC');

  expect(totalsIn).toHaveBeenCalledWith({
    from: '2026-06-01T00:00:00.000Z',
    to: '2027-03-11T00:00:00.000Z',
  });
});
