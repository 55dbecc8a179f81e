import { i18n } from '../../../locales/i18n';
import { formatDate } from '../../../utils/dateFormats';
import { countNights } from '../../../utils/dates';

/** @typedef {import('../bookingsApi').Booking} Booking */

const t = i18n.getFixedT(null, 'bookings');

/** The request body of each action that changes the status. */
export const TRANSITIONS = {
  confirm: { to_status: 'confirmed' },
  check_in: { to_status: 'in_house' },
  check_out: { to_status: 'completed' },
  cancel: { to_status: 'cancelled' },
  no_show: { to_status: 'cancelled', cancellation_reason: 'no_show' },
};

/** The next step of a stay, by status. A completed or cancelled booking has none. */
export const PRIMARY_ACTIONS = { pending: 'confirm', confirmed: 'check_in', in_house: 'check_out' };

/** The key of `TRANSITIONS` that leads to `status`. */
export function getTransitionAction(status, cancellationReason) {
  if (cancellationReason === 'no_show') return 'no_show';
  return Object.keys(TRANSITIONS).find((action) => TRANSITIONS[action].to_status === status);
}

/**
 * Why the server does not allow `action` on `booking` now, or undefined when it does.
 *
 * @param {Booking} booking
 */
export function getDisallowedReason(action, booking, today) {
  if (action === 'book_another' || booking.allowed_actions.includes(action)) return undefined;
  return t([`disallowed.${action}`, 'disallowed.other'], {
    date: formatDate(booking.check_in, 'weekday', today),
  });
}

/**
 * The nights that the booking keeps when its guest checks out `today`: at least one, at most all.
 *
 * @param {Booking} booking
 */
export function countStayedNights(booking, today) {
  return Math.min(Math.max(countNights(booking.check_in, today), 1), booking.night_count);
}
