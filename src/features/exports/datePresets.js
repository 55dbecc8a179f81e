import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  MAX_DATE,
  MIN_DATE,
} from '../../utils/dates';

export const ALL_DATES = { startDate: MIN_DATE, endDate: addDays(MAX_DATE, 1) };

/** The check-in ranges that an export offers by name. */
export function getDatePresets(today) {
  return {
    all: ALL_DATES,
    this_month: getMonthRange(getMonth(today)),
    last_month: getMonthRange(addMonths(getMonth(today), -1)),
    this_year: getYearRange(getYear(today)),
    last_year: getYearRange(getYear(today) - 1),
  };
}
