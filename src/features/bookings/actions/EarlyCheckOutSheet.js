import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { prorateAmount } from '../../../utils/amounts';
import { formatDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { useOrganisation } from '../../session/sessionHooks';
import { useGetBookingQuery } from '../bookingsApi';
import { countStayedNights } from './actionRules';
import { TotalSheet } from './TotalSheet';
import { useBookingWrites } from './useBookingWrites';

export function EarlyCheckOutSheet({ initialBooking, ...sheetProps }) {
  const { t } = useTranslation('bookings');
  const { today, currency_precision: precision } = useOrganisation();
  const { currentData: booking = initialBooking } = useGetBookingQuery(initialBooking.id);
  const { applyTransition } = useBookingWrites();
  const form = useForm({ defaultValues: { total_option: 'full', typed_total: '' } });
  const fromNightCount = booking.night_count;
  const toNightCount = countStayedNights(booking, today);

  const options = [
    {
      value: 'full',
      label: t('earlyCheckOut.full'),
      description: t('earlyCheckOut.bookedNights', { count: fromNightCount }),
      amount: booking.room_revenue,
    },
    {
      value: 'prorated',
      label: t('earlyCheckOut.prorated'),
      description: t('earlyCheckOut.stayedNights', { count: toNightCount }),
      amount: prorateAmount(booking.room_revenue, { fromNightCount, toNightCount, precision }),
    },
  ];

  return (
    <TotalSheet
      title={t('earlyCheckOut.title')}
      subtitle={joinDetails([booking.unit_name, booking.guest_name])}
      form={form}
      options={options}
      submitLabel={t('actions.check_out')}
      onSubmit={(amount) => applyTransition('check_out', booking, { room_revenue: amount })}
      {...sheetProps}
    >
      <Notice
        tone="inHouse"
        message={t('earlyCheckOut.freedNights', {
          count: fromNightCount - toNightCount,
          date: formatDate(booking.check_out, 'weekday', today),
        })}
      />
    </TotalSheet>
  );
}
