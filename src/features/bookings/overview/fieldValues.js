import { i18n } from '../../../locales/i18n';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/money';
import { formatPhone } from '../../../utils/phone';

/** The text of a booking field's `value`, in the details and in the history alike. */
export function formatFieldValue(field, value, organisation) {
  if (value === null || value === '') return i18n.t('bookings:emptyValue');
  switch (field) {
    case 'room_revenue':
    case 'nightly_rate':
      return formatMoney(value, organisation, { showDecimals: true });
    case 'check_in':
    case 'check_out':
    case 'booked_on':
      return formatDate(value, 'weekday', organisation.today);
    case 'channel':
      return i18n.t(`channel.${value}`);
    case 'guest_phone':
      return formatPhone(value);
    default:
      return String(value);
  }
}
