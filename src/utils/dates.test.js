import moment from 'moment-timezone';

import { formatDate, formatDateRange } from './dateFormats';
import { addDays, countNights, getMonthRange, getMonthWeeks, listDates } from './dates';

describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'with %s as the local zone',
  (zone) => {
    beforeEach(() => moment.tz.setDefault(zone));
    afterEach(() => moment.tz.setDefault());

    test('a night with a clock change counts as one night', () => {
      expect(countNights('2027-03-28', '2027-03-29')).toBe(1);
    });

    test('a date is formatted as the same calendar day', () => {
      expect(formatDate('2027-01-01', 'full')).toBe('Friday 1 January 2027');
    });
  },
);

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('listDates excludes the end date', () => {
  expect(listDates('2026-12-31', '2027-01-02')).toEqual(['2026-12-31', '2027-01-01']);
});

test('getMonthRange ends on the first date of the next month', () => {
  expect(getMonthRange('2026-12')).toEqual({ startDate: '2026-12-01', endDate: '2027-01-01' });
});

test('getMonthWeeks starts each week on Monday', () => {
  expect(getMonthWeeks('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test('formatDate adds the year of a date outside the current year', () => {
  expect(formatDate('2026-12-30', 'weekday', '2027-01-10')).toBe('Wed 30 Dec 2026');
});

test.each([
  ['2027-01-12', '2027-01-15', '12–15 Jan'],
  ['2027-01-30', '2027-02-03', '30 Jan – 3 Feb'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
  ['2026-05-01', '2026-05-03', '1–3 May 2026'],
])('formatDateRange formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-01-10')).toBe(expected);
});
