import { i18n } from '../../locales/i18n';
import { countNights } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

/** @typedef {import('../../api/baseApi').Schemas['CalendarDay']} CalendarDay */

const t = i18n.getFixedT(null, 'calendar');

/** @param {CalendarDay} day */
export function countFreeUnits(day) {
  return day.unit_count - day.booked_count - day.blocked_count;
}

/** @param {CalendarDay} day */
export function describeDay(day) {
  if (day.unit_count === 0) return t('day.outOfService');
  const counts = { booked: day.booked_count, blocked: day.blocked_count, free: countFreeUnits(day) };
  return joinDetails(
    Object.entries(counts).map(([name, count]) => count > 0 && t(`day.${name}Count`, { count })),
  );
}

/**
 * The `appearance` and `caption` of a day's cell.
 *
 * @param {CalendarDay} day
 */
export function getDayStyle({
  unit_count: unitCount,
  booked_count: bookedCount,
  blocked_count: blockedCount,
}) {
  const sellableCount = unitCount - blockedCount;
  if (blockedCount > 0 && sellableCount === 0) return { appearance: 'blocked', caption: t('day.blocked') };

  const isPartlyBlocked = blockedCount > 0;
  if (bookedCount === 0) return { appearance: 'free', caption: '', isPartlyBlocked };
  if (bookedCount < sellableCount) {
    const caption = t('day.bookedRatio', { bookedCount, sellableCount });
    return { appearance: 'partlyBooked', caption, isPartlyBlocked };
  }
  return {
    appearance: 'fullyBooked',
    caption: t(unitCount === 1 ? 'day.booked' : 'day.full'),
    isPartlyBlocked,
  };
}

export function includesNight(record, date) {
  return record.start_date <= date && date < record.end_date;
}

function toBooking(stay, unit) {
  const nightCount = countNights(stay.check_in, stay.check_out);
  return { ...stay, id: stay.booking_id, unit_name: unit.name, night_count: nightCount };
}

/** The non-empty sections of a day. A guest who changes unit that day is listed once, in the new unit. */
export function listDaySections({ units, blocks }, date) {
  const bookings = units.flatMap((unit) =>
    unit.stays
      .filter((stay) => includesNight(stay, date) || (stay.end_date === date && stay.check_out === date))
      .map((stay) => toBooking(stay, unit)),
  );
  return [
    { key: 'blocks', data: blocks.filter((block) => includesNight(block, date)) },
    { key: 'arriving', data: bookings.filter(({ check_in }) => check_in === date) },
    {
      key: 'staying',
      data: bookings.filter(({ check_in, check_out }) => check_in < date && date < check_out),
    },
    { key: 'leaving', data: bookings.filter(({ check_out }) => check_out === date) },
  ].filter(({ data }) => data.length > 0);
}
