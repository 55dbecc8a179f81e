import { i18n } from '../../../locales/i18n';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/money';
import { formatPhone } from '../../../utils/phone';

// Amounts this large are typical of currencies such as the rupiah, where ".00" is noise.
const MIN_AMOUNT_WITHOUT_ZERO_DECIMALS = 100_000;

/** The text of a booking field's `value`, in the details and in the history alike. */
export function formatFieldValue(field, value, organisation) {
  if (value === null || value === '') return i18n.t('bookings:emptyValue');
  switch (field) {
    case 'room_revenue':
    case 'nightly_rate':
      return formatMoney(value, organisation, {
        showDecimals: Number(value) < MIN_AMOUNT_WITHOUT_ZERO_DECIMALS,
      });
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
