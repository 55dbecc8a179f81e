import { i18n } from '../../../locales/i18n';
import { formatDate } from '../../../utils/dateFormats';
import { formatTime, getDateInZone } from '../../../utils/instants';
import { joinDetails } from '../../../utils/text';
import { getTransitionAction } from '../actions/actionRules';
import { formatFieldValue } from './fieldValues';

/** @typedef {import('../../../api/baseApi').Schemas['HistoryEvent']} HistoryEvent */

const t = i18n.getFixedT(null, 'bookings');

// An event also records ids and timestamps, which its title and time already convey.
const DISPLAYED_FIELDS = [
  'guest_name',
  'property_name',
  'unit_name',
  'check_in',
  'check_out',
  'room_revenue',
  'adults',
  'children',
  'channel',
  'guest_phone',
  'guest_email',
  'notes',
];

function getTitle({ type, from_status: fromStatus, to_status: toStatus, changes }, today) {
  const reason = changes.cancellation_reason;
  if (type === 'transition') return t(`history.transition.${getTransitionAction(toStatus, reason?.new)}`);
  if (type === 'undo') return t(`history.undo.${getTransitionAction(fromStatus, reason?.old)}`);
  if (type === 'move' && changes.move_date) {
    return t('history.moveFrom', { date: formatDate(changes.move_date.new, 'short', today) });
  }
  return t(`history.${type}`, { status: t(`common:bookingStatus.${toStatus}`).toLowerCase() });
}

/**
 * The texts of a history entry, with its time in the organisation's zone.
 *
 * @param {HistoryEvent} event
 */
export function describeEvent(event, organisation) {
  const { timezone, today } = organisation;
  const date = formatDate(getDateInZone(event.at, timezone), 'short', today);
  const member = event.member_name || t(`common:role.${event.member_role}`);
  return {
    title: getTitle(event, today),
    caption: joinDetails([`${date}, ${formatTime(event.at, timezone)}`, member]),
    changes: DISPLAYED_FIELDS.filter((field) => event.changes[field]).map((field) => ({
      label: t(`fields.${field}`),
      oldValue: formatFieldValue(field, event.changes[field].old, organisation),
      newValue: formatFieldValue(field, event.changes[field].new, organisation),
    })),
  };
}
