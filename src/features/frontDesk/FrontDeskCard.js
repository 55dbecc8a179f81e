import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Card, Icon, IconText } from '../../components';
import { formatDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { BookingButtons } from '../bookings/actions/BookingButtons';
import { BookingStatusPill } from '../bookings/BookingStatusPill';
import { formatGuestCount } from '../bookings/guestCount';
import { memoizeBookingRow } from '../bookings/memoizeBookingRow';
import { useToday } from '../session/sessionHooks';

function getSecondaryAction({ status, check_in: checkIn }, today) {
  if (status === 'in_house') return 'extend';
  // A guest who is due today may still arrive, so their No-show is in the booking's menu.
  return checkIn < today ? 'no_show' : undefined;
}

function GuestNote({ text }) {
  return (
    <View className="mt-1.5 flex-row gap-2 rounded-control bg-mutedBackground px-2.5 py-2">
      <Icon name="document-text-outline" size={16} tone="secondaryText" />
      <AppText variant="secondary" tone="secondaryText" numberOfLines={3} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export const FrontDeskCard = memoizeBookingRow(function FrontDeskCard({ booking, pendingAction, onAction }) {
  const { t } = useTranslation('frontDesk');
  const today = useToday();
  const { status, check_out: checkOut } = booking;

  return (
    <Card role="listitem" padding="none">
      <Pressable
        role="button"
        onPress={() => onAction('open', booking)}
        className="gap-1 px-4 pb-3 pt-3.5 active:opacity-60"
      >
        <View className="flex-row items-start gap-2">
          <AppText variant="cardTitle" numberOfLines={2} className="mt-0.5 flex-1">
            {booking.guest_name}
          </AppText>
          <BookingStatusPill booking={booking} />
        </View>
        <AppText variant="secondary" tone="mutedText" numberOfLines={2}>
          {joinDetails([booking.property_name, booking.unit_name])}
        </AppText>
        <View className="mt-0.5 flex-row flex-wrap gap-x-4 gap-y-1">
          <IconText icon="moon-outline">{t('common:nightCount', { count: booking.night_count })}</IconText>
          <IconText icon="people-outline">{formatGuestCount(booking)}</IconText>
          {status === 'in_house' && checkOut >= today ? (
            <IconText icon="log-out-outline">
              {checkOut === today
                ? t('leavesToday')
                : t('leavesOn', { date: formatDate(checkOut, 'short', today) })}
            </IconText>
          ) : null}
        </View>
        {booking.notes ? <GuestNote text={booking.notes} /> : null}
      </Pressable>
      <BookingButtons
        compact
        booking={booking}
        secondaryAction={getSecondaryAction(booking, today)}
        pendingAction={pendingAction}
        onAction={onAction}
        className="px-4 pb-4"
      />
    </Card>
  );
});
