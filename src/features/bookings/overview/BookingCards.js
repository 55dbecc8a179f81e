import { useTranslation } from 'react-i18next';

import { AppText, Card, LabeledValue, Notice } from '../../../components';
import { formatDateRange } from '../../../utils/dateFormats';
import { countNights } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { useOrganisation, useToday } from '../../session/sessionHooks';
import { getTransitionAction } from '../actions/actionRules';
import { formatGuestCount } from '../guestCount';
import { formatFieldValue } from './fieldValues';
import { HistoryCard } from './HistoryCard';
import { StayCard } from './StayCard';

/** @typedef {import('../../../api/baseApi').Schemas} Schemas */

function FieldValues({ booking, fields }) {
  const { t } = useTranslation('bookings');
  const organisation = useOrganisation();
  return fields
    .filter((field) => booking[field])
    .map((field) => (
      <LabeledValue
        key={field}
        label={t(`fields.${field}`)}
        value={formatFieldValue(field, booking[field], organisation)}
      />
    ));
}

function SegmentsCard({ segments }) {
  const { t } = useTranslation('bookings');
  const today = useToday();
  return (
    <Card title={t('overview.units')}>
      {segments.map(({ unit_name: unitName, start_date: startDate, end_date: endDate }) => (
        <LabeledValue
          key={startDate}
          label={unitName}
          value={joinDetails([
            formatDateRange(startDate, endDate, today),
            t('common:nightCount', { count: countNights(startDate, endDate) }),
          ])}
        />
      ))}
    </Card>
  );
}

function UndoNotice({ booking, onAction }) {
  const { t } = useTranslation('bookings');
  const isOffline = useIsOffline();
  // Confirming is routine, so its undo stays in the menu.
  if (isOffline || booking.status === 'confirmed' || !booking.allowed_actions.includes('undo')) return null;
  return (
    <Notice
      tone="neutral"
      icon="arrow-undo-outline"
      message={t(`overview.undoPrompt.${getTransitionAction(booking.status, booking.cancellation_reason)}`)}
      actionLabel={t('common:actions.undo')}
      onAction={() => onAction('undo', booking)}
    />
  );
}

/**
 * `booking` is a summary when it was opened offline.
 *
 * @param {{booking: Schemas['BookingDetail'] | Schemas['BookingSummary'], onAction: Function}} props
 */
export function BookingCards({ booking, onAction }) {
  const { t } = useTranslation('bookings');
  return (
    <>
      <StayCard booking={booking} />
      <UndoNotice booking={booking} onAction={onAction} />
      {booking.segments?.length > 0 ? <SegmentsCard segments={booking.segments} /> : null}
      <Card>
        <FieldValues
          booking={booking}
          fields={['room_revenue', 'nightly_rate', 'channel', 'external_reference']}
        />
        <LabeledValue label={t('fields.guests')} value={formatGuestCount(booking)} />
        <FieldValues booking={booking} fields={['guest_phone', 'guest_email', 'booked_on']} />
      </Card>
      {booking.notes ? (
        <Card title={t('fields.notes')}>
          <AppText selectable tone="secondaryText">
            {booking.notes}
          </AppText>
        </Card>
      ) : null}
      <HistoryCard events={booking.events} />
    </>
  );
}
