import { expect, test } from 'vitest';
import { shortcutsFor } from '@/core/today/shortcuts';

test.each([
  [['type2'], ['weightLoss'], 'glucose'],
  [['pcos'], ['bloodSugar'], 'glucose'],
  [['pcos'], ['hormonalBalance'], 'meal'],
])('with %s and the goal %s, the first shortcut is %s', (conditions, goals, first) => {
  expect(shortcutsFor({ conditions, goals })[0]).toBe(first);
});
