import { formatDateTime, getDateInZone } from './instants';

test('getDateInZone returns the date of the given zone', () => {
  expect(getDateInZone('2027-03-09T17:00:00Z', 'Asia/Makassar')).toBe('2027-03-10');
});

test('formatDateTime uses the clock of the given zone', () => {
  expect(formatDateTime('2027-03-09T17:00:00Z', 'Asia/Makassar')).toBe('10 Mar, 01:00');
});
