import { buildDailySeries, groupDays } from './revenueSeries';

const DAYS = [1, 0, 1, 1, 1, 1].map((nightCount, index) => ({
  date: `2027-01-0${index + 1}`,
  nights_sold: nightCount,
  room_revenue: String(nightCount * 100),
}));

function listDayNumbers(days) {
  return days.map(({ date }) => Number(date.at(-1)));
}

test.each([
  ['2026-12-31', -1],
  ['2027-01-04', 3],
  ['2027-02-01', 5],
])('on %s the last earned bar is at index %d', (today, expected) => {
  expect(buildDailySeries({ days: DAYS, today }, String).currentIndex).toBe(expected);
});

test('sold days are listed outward from today, without the selected one', () => {
  const { earnedDays, bookedAheadDays } = groupDays({ days: DAYS, today: '2027-01-04' }, '2027-01-04');
  expect(listDayNumbers(earnedDays)).toEqual([3, 1]);
  expect(listDayNumbers(bookedAheadDays)).toEqual([5, 6]);
});

test('a selected day is listed even when it sold nothing', () => {
  expect(groupDays({ days: DAYS, today: '2027-01-04' }, '2027-01-02').selectedDay).toBe(DAYS[1]);
});
