import { getDateAtPoint, WEEK_ROW_HEIGHT } from './MonthGrid';

test.each([
  ['a day', 75, WEEK_ROW_HEIGHT + 1, '2027-04-06'],
  ['the blank cells before the month', 10, 10, '2027-04-01'],
  ['a point beyond the last cell', 900, 900, '2027-04-30'],
])('getDateAtPoint maps %s to its nearest date', (_description, x, y, expected) => {
  expect(getDateAtPoint({ month: '2027-04', x, y, gridWidth: 350 })).toBe(expected);
});
