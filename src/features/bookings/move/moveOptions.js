import { addDays } from '../../../utils/dates';

/** @typedef {import('../bookingsApi').Booking} Booking */

/**
 * The nights that need the new unit: the whole stay, or from today for a guest who is in-house. A guest who is
 * due out has none left and moves in order to extend, so tonight is required.
 *
 * @param {Booking} booking
 */
export function getMoveDates({ status, check_in: checkIn, check_out: checkOut }, today) {
  if (status !== 'in_house') return { from: checkIn, to: checkOut };
  return { from: today, to: checkOut > today ? checkOut : addDays(today, 1) };
}

function overlapsDates({ start_date: startDate, end_date: endDate }, { from, to }) {
  return startDate < to && endDate > from;
}

function listOccupants(unit, booking, dates) {
  // Two guests cannot be in-house in one unit, even when one of them has no night left.
  const isStillInUnit = (stay) =>
    booking.status === 'in_house' && stay.status === 'in_house' && stay.end_date === stay.check_out;
  return unit.stays.filter(
    (stay) => stay.booking_id !== booking.id && (overlapsDates(stay, dates) || isStillInUnit(stay)),
  );
}

function classifyUnit(unit, { booking, dates, freeUnitIds }) {
  if (unit.max_guests < booking.adults + booking.children) return { kind: 'unavailable', reason: 'tooSmall' };
  if (unit.blocks.some((block) => overlapsDates(block, dates)))
    return { kind: 'unavailable', reason: 'blocked' };

  const occupants = listOccupants(unit, booking, dates);
  if (occupants.length === 0 && freeUnitIds.has(unit.id)) return { kind: 'free' };
  if (occupants.length > 1) return { kind: 'unavailable', reason: 'severalBookings' };
  const [occupant] = occupants;
  if (!occupant || occupant.status === 'completed') return { kind: 'unavailable', reason: 'taken' };
  return { kind: 'swap', occupant };
}

/**
 * Describes each other active unit as `free`, as a `swap` with its `occupant`, or as `unavailable` for a `reason`.
 * `calendarUnits` come from GET /calendar and `freeUnits` from GET /availability, both for `dates`.
 */
export function listMoveOptions({ booking, dates, calendarUnits, freeUnits }) {
  const freeUnitIds = new Set(freeUnits.map(({ id }) => id));
  return calendarUnits
    .filter((unit) => unit.active && unit.id !== booking.unit_id)
    .map((unit) => ({ unit, ...classifyUnit(unit, { booking, dates, freeUnitIds }) }));
}
