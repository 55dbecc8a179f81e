import { countNights } from '../../utils/dates';

/**
 * The range after a tap on `date`. It ends the range when that has no end yet, or when `keepsStart` is set.
 * A date that cannot be the end starts a new range.
 */
export function getNextRange({ startDate, endDate }, date, { maxNightCount, keepsStart }) {
  const isValidEnd = date > startDate && countNights(startDate, date) <= maxNightCount;
  if (isValidEnd && (keepsStart || !endDate)) return { startDate, endDate: date };
  return { startDate: date, endDate: null };
}
