import { checkBatch } from '@/core/entries/batch';
import { clock } from '@/test/support/clock';
import { glucose, sleep, vital, weight } from '@/test/support/entries';

test.each([
  ['glucose 19', glucose(19), 'between 20 and 600'],
  ['glucose 601', glucose(601), 'between 20 and 600'],
  ['weight 19.9', weight(19.9), 'between 20 and 350'],
  ['weight 351', weight(351), 'between 20 and 350'],
  ['blood pressure 80/120', vital('bp', [80, 120]), 'greater than diastolic'],
  ['blood pressure 261/80', vital('bp', [261, 80]), 'between 60 and 260'],
  ['blood pressure 120/29', vital('bp', [120, 29]), 'between 30 and 160'],
  ['heart rate 24', vital('heartRate', [24]), 'between 25 and 250'],
  ['heart rate 251', vital('heartRate', [251]), 'between 25 and 250'],
  ['HbA1c 48', vital('hba1c', [48]), 'Did you mean mmol/mol?'],
  [
    'sleep over 16 hours',
    sleep('2027-03-09T15:00:00Z', '2027-03-10T07:01:00Z'),
    'at most 16 hours',
  ],
  ['a time 6 minutes ahead', glucose(100, { takenAt: '2027-03-10T12:06:00Z' }), 'in the future'],
  ['an unknown context', glucose(100, { context: 'teatime' }), 'value.context'],
  ['something that is no entry', null, 'entry'],
])('%s is refused with its reason', (_name, entry, reason) => {
  expect(checkBatch([entry], clock.now()).rejected[0].reason).toMatch(reason);
});

test.each([
  ['glucose 20', glucose(20)],
  ['glucose 600', glucose(600)],
  ['sleep of 16 hours', sleep('2027-03-09T15:00:00Z', '2027-03-10T07:00:00Z')],
  ['a phone clock 2 minutes fast', glucose(100, { takenAt: '2027-03-10T12:02:00Z' })],
])('%s is accepted', (_name, entry) => {
  expect(checkBatch([entry], clock.now()).rejected).toEqual([]);
});

test('glucose is rounded to whole mg/dL before it is judged', () => {
  expect(checkBatch([glucose(19.6)], clock.now()).valid[0].value.mgdl).toBe(20);
});
