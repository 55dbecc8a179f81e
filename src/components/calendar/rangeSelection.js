import { countNights, listDates } from '../../utils/dates';

/** The end date is not a night of the range, so it may be unavailable itself. */
function canEndRange({ startDate, endDate }, date, { maxNightCount, isNightUnavailable }) {
  if (!startDate || endDate || date <= startDate) return false;
  return (
    countNights(startDate, date) <= maxNightCount && !listDates(startDate, date).some(isNightUnavailable)
  );
}

/** Returns the range after a tap on `date`, or null when `date` can neither end nor start one. */
export function getNextRange(range, date, constraints) {
  if (canEndRange(range, date, constraints)) return { startDate: range.startDate, endDate: date };
  if (date < constraints.minDate || constraints.isNightUnavailable(date)) return null;
  return { startDate: date, endDate: null };
}
