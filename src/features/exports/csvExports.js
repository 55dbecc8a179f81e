import { addDays, MAX_DATE, MIN_DATE } from '../../utils/dates';

/** @typedef {{kind: 'bookings' | 'revenue', params: object, fileName: string}} CsvExport */

/**
 * Describes the export of the bookings that check in from `startDate` up to, and excluding, `endDate`.
 * An end at the limit of the supported dates is left out.
 *
 * @returns {CsvExport}
 */
export function createBookingsExport(scope, { startDate, endDate }) {
  const from = startDate > MIN_DATE ? startDate : undefined;
  const to = endDate <= MAX_DATE ? endDate : undefined;
  const nameParts = ['pergola-bookings', from && `from-${from}`, to && `to-${addDays(to, -1)}`];
  return {
    kind: 'bookings',
    params: { scope, from, to },
    fileName: `${nameParts.filter(Boolean).join('-')}.csv`,
  };
}

/** @returns {CsvExport} */
export function createRevenueExport(scope, year) {
  return { kind: 'revenue', params: { scope, year }, fileName: `pergola-revenue-${year}.csv` };
}
