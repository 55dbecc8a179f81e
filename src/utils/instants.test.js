import { formatDateTime, getDateInZone, getMillisecondsUntilMidnight } from './instants';

const HOUR_MS = 60 * 60 * 1000;

test('getDateInZone returns the date of the given zone', () => {
  expect(getDateInZone('2027-03-09T17:00:00Z', 'Asia/Makassar')).toBe('2027-03-10');
});

test('formatDateTime uses the clock of the given zone', () => {
  expect(formatDateTime('2027-03-09T17:00:00Z', 'Asia/Makassar')).toBe('10 Mar, 01:00');
});

test('getMillisecondsUntilMidnight accounts for a 25-hour day', () => {
  expect(getMillisecondsUntilMidnight('2024-10-27T00:00:00+02:00', 'Europe/Berlin')).toBe(25 * HOUR_MS);
});
