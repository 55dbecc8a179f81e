import { addDays, listDates } from '../../utils/dates';
import { buildTrendPoints } from './trendPoints';

function buildEntry(date, dayCount = 1) {
  return { date, end_date: addDays(date, dayCount), occupancy: 0.5 };
}

function listAxisLabels(stats) {
  return buildTrendPoints(stats).points.flatMap(({ axisLabel }) => axisLabel ?? []);
}

const WEEKLY_STATS = {
  trend: ['2027-03-22', '2027-03-29', '2027-04-05', '2027-04-12'].map((date) => buildEntry(date, 7)),
  trend_interval: 'week',
  today: '2027-04-18',
};

test('a month is labelled at its ends, at today and every ten days', () => {
  const trend = listDates('2027-01-01', '2027-02-01').map((date) => buildEntry(date));
  const labels = listAxisLabels({ trend, trend_interval: 'day', today: '2027-01-10' });
  expect(labels).toEqual(['1 Jan', 'Today', '20 Jan', '31 Jan']);
});

test('the week in which a quarter starts carries its month', () => {
  expect(listAxisLabels(WEEKLY_STATS)).toEqual(['Apr', 'Today']);
});

test("a week's last day belongs to that week", () => {
  expect(buildTrendPoints(WEEKLY_STATS).currentIndex).toBe(3);
});

test('a week is named by its first and last night', () => {
  expect(buildTrendPoints(WEEKLY_STATS).points[1].label).toBe('29 Mar – 4 Apr');
});
