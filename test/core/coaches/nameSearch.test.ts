import { matchesName } from '@/core/coaches/nameSearch';

test.each(['', 'jose', ' JOSÉ ', 'alvarez, jose', 'O’Neil'])('"%s" finds the member', (search) => {
  expect(matchesName("José O'Neil Álvarez", search)).toBe(true);
});

test('every word must be in the name', () => {
  expect(matchesName('José Álvarez', 'jose smith')).toBe(false);
});
