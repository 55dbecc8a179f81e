import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { displayToast, FormStepper } from '../../../components';
import { ROUTES } from '../../../navigation/routes';
import { prorateAmount } from '../../../utils/amounts';
import { formatDate } from '../../../utils/dateFormats';
import { addDays, countNights } from '../../../utils/dates';
import { joinDetails, preventWrapping } from '../../../utils/text';
import { useScope } from '../../scope/useScope';
import { useMoneyFormatter, useOrganisation } from '../../session/sessionHooks';
import { useGetBookingQuery, useSaveBookingMutation } from '../bookingsApi';
import { TotalSheet } from './TotalSheet';

/** One night, or for an overdue guest as many as reach tonight. */
function getDefaultAddedNightCount({ status, check_out: checkOut }, today) {
  return status === 'in_house' ? Math.max(countNights(checkOut, today) + 1, 1) : 1;
}

export function ExtendSheet({ initialBooking, onClose, ...sheetProps }) {
  const { t } = useTranslation('bookings');
  const { today, currency_precision: precision } = useOrganisation();
  const navigation = useNavigation();
  const { properties } = useScope();
  const formatAmount = useMoneyFormatter();
  const { currentData: booking = initialBooking } = useGetBookingQuery(initialBooking.id);
  const [saveBooking] = useSaveBookingMutation();
  const form = useForm({
    defaultValues: {
      added_night_count: getDefaultAddedNightCount(initialBooking, today),
      total_option: 'same_rate',
      typed_total: '',
    },
  });
  const addedNightCount = useWatch({ control: form.control, name: 'added_night_count' });
  // Nights are added to the stay as it was when the sheet opened, so a retry after a lost response adds none.
  const toNightCount = Math.max(initialBooking.night_count + addedNightCount, booking.night_count);
  const fromNightCount = booking.night_count;
  const checkOut = addDays(booking.check_in, toNightCount);
  const date = formatDate(checkOut, 'weekday', today);

  async function extendStay(amount) {
    const { id, version, guest_name: name } = booking;
    await saveBooking({ id, version, check_out: checkOut, room_revenue: amount }).unwrap();
    displayToast({ message: t('results.extend', { name, date: preventWrapping(date) }) });
  }

  function chooseOtherUnit(amount) {
    onClose();
    navigation.navigate(ROUTES.bookingEditor, {
      bookingId: booking.id,
      initialValues: { check_out: checkOut, room_revenue: amount },
    });
  }

  const hasOtherUnit = properties
    .find(({ id }) => id === booking.property_id)
    ?.units.some(({ id, active }) => active && id !== booking.unit_id);
  const options = [
    {
      value: 'same_rate',
      label: t('extend.sameRate'),
      description: t('extend.nightsAtRate', {
        count: toNightCount,
        rate: formatAmount(booking.nightly_rate),
      }),
      amount: prorateAmount(booking.room_revenue, { fromNightCount, toNightCount, precision }),
    },
    {
      value: 'unchanged',
      label: t('extend.unchanged'),
      description: t('extend.noCharge'),
      amount: booking.room_revenue,
    },
  ];

  return (
    <TotalSheet
      title={t('extend.title')}
      subtitle={joinDetails([booking.unit_name, booking.guest_name])}
      form={form}
      options={options}
      submitLabel={t('extend.submit', { date })}
      conflictAction={hasOtherUnit && { label: t('extend.otherUnit'), onPress: chooseOtherUnit }}
      onSubmit={extendStay}
      onClose={onClose}
      {...sheetProps}
    >
      <FormStepper
        form={form}
        name="added_night_count"
        label={t('extend.addedNights')}
        hint={t('extend.currentCheckOut', { date: formatDate(booking.check_out, 'weekday', today) })}
        min={1}
      />
    </TotalSheet>
  );
}
