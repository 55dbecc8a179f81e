// Calendar dates are 'YYYY-MM-DD' strings and months are 'YYYY-MM' strings, so both compare with < and >.
// All arithmetic is in UTC, which keeps the device's time zone and daylight saving out of it.
import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countNights(startDate, endDate) {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** Lists the dates from `startDate` up to, and excluding, `endDate`. */
export function listDates(startDate, endDate) {
  return Array.from({ length: countNights(startDate, endDate) }, (_, index) => addDays(startDate, index));
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function isWeekend(date) {
  return moment.utc(date).isoWeekday() >= 6;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  return moment.utc(`${month}-01`).add(monthCount, 'months').format('YYYY-MM');
}

/** Returns the month's first date and the next month's first date. */
export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: `${addMonths(month, 1)}-01` };
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns the year's first date and the next year's first date. */
export function getYearRange(year) {
  return { startDate: `${year}-01-01`, endDate: `${year + 1}-01-01` };
}

/** Returns the month as rows of seven dates, Monday first, with null outside the month. */
export function getMonthWeeks(month) {
  const { startDate, endDate } = getMonthRange(month);
  const cells = [
    ...Array(moment.utc(startDate).isoWeekday() - 1).fill(null),
    ...listDates(startDate, endDate),
  ];
  return Array.from({ length: Math.ceil(cells.length / DAYS_PER_WEEK) }, (_, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, columnIndex) => cells[rowIndex * DAYS_PER_WEEK + columnIndex] ?? null,
    ),
  );
}
