import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../components';
import { countNights } from '../../utils/dates';
import { useToday } from '../session/sessionHooks';

/** The booking's status, replaced by how late the guest is when overdue, or by "No-show". */
export function BookingStatusPill({ booking }) {
  const { t } = useTranslation('bookings');
  const today = useToday();

  if (booking.overdue) {
    const isDeparture = booking.status === 'in_house';
    const count = countNights(isDeparture ? booking.check_out : booking.check_in, today);
    return (
      <StatusPill tone="error" label={t(isDeparture ? 'overdue.departure' : 'overdue.arrival', { count })} />
    );
  }
  if (booking.cancellation_reason === 'no_show') return <StatusPill label={t('noShow')} />;
  return <StatusPill status={booking.status} />;
}
