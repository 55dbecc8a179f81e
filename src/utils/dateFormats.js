import moment from 'moment-timezone';

import { addDays, DAYS_PER_WEEK, getDayOfMonth, getMonth } from './dates';

const DATE_PATTERNS = {
  short: 'D MMM',
  weekday: 'ddd D MMM',
  headline: 'dddd D MMM',
  full: 'dddd D MMMM YYYY',
  weekdayName: 'ddd',
};
const MONTH_PATTERNS = { long: 'MMMM YYYY', name: 'MMMM', short: 'MMM' };

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/**
 * @param {string} date
 * @param {keyof typeof DATE_PATTERNS} style
 * @param {string} [today] When given, a date in another year gets its year.
 */
export function formatDate(date, style = 'weekday', today = date) {
  const needsYear = style !== 'full' && !isSameYear(date, today);
  return moment.utc(date).format(needsYear ? `${DATE_PATTERNS[style]} YYYY` : DATE_PATTERNS[style]);
}

/** Formats both dates as given, such as "12–15 Jan" or "30 Jan – 3 Feb". */
export function formatDateRange(startDate, endDate, today = startDate) {
  if (!isSameYear(startDate, endDate)) {
    return `${formatDate(startDate, 'short', endDate)} – ${formatDate(endDate, 'short', startDate)}`;
  }
  const endText = formatDate(endDate, 'short', today);
  if (startDate === endDate) return endText;
  if (getMonth(startDate) === getMonth(endDate)) return `${getDayOfMonth(startDate)}–${endText}`;
  return `${formatDate(startDate, 'short')} – ${endText}`;
}

/** Formats the nights of an API range, whose `end_date` is exclusive: "1–31 Jan". */
export function formatNightRange({ start_date: startDate, end_date: endDate }, today) {
  return formatDateRange(startDate, addDays(endDate, -1), today);
}

export function formatMonth(month, style = 'long') {
  return moment.utc(`${month}-01`).format(MONTH_PATTERNS[style]);
}

/** Lists the short weekday names, Monday first. */
export function listWeekdayNames() {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    moment.weekdaysShort((index + 1) % DAYS_PER_WEEK),
  );
}
