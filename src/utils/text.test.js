import { getInitials, matchesSearch } from './text';

test.each([
  ['Inês da Costa', 'IC'],
  [' prince ', 'P'],
  ['𠮷田 花', '𠮷花'],
  ['', ''],
])('getInitials of "%s" is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('matchesSearch ignores case, accents and word order', () => {
  expect(matchesSearch('São Paulo', 'PAULO sao')).toBe(true);
});

test('matchesSearch requires every word', () => {
  expect(matchesSearch('São Paulo', 'sao tome')).toBe(false);
});
