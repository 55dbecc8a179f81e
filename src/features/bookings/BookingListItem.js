import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, Card } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatDateRange } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { useMoneyFormatter, useToday } from '../session/sessionHooks';
import { BookingStatusPill } from './BookingStatusPill';
import { memoizeBookingRow } from './memoizeBookingRow';

/**
 * A booking in a list. `amount` and `unitName` replace the booking's own, for one night of a stay.
 * `onPress` receives the booking, so that one stable function serves every row.
 */
export const BookingListItem = memoizeBookingRow(function BookingListItem({
  booking,
  onPress,
  amount = booking.room_revenue,
  unitName = booking.unit_name,
  className = '',
}) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormatter();
  const today = useToday();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card padding="compact" onPress={() => onPress(booking)} className={`flex-row gap-3 ${className}`}>
      {isNarrowScreen ? null : <Avatar name={booking.guest_name} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="cardTitle" numberOfLines={1} className="flex-1">
            {booking.guest_name}
          </AppText>
          <BookingStatusPill booking={booking} />
        </View>
        <AppText variant="secondary" tone="mutedText" numberOfLines={2}>
          {joinDetails([booking.property_name, unitName])}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="secondary" tone="mutedText" className="shrink">
            {joinDetails([
              formatDateRange(booking.check_in, booking.check_out, today),
              t('nightCount', { count: booking.night_count }),
            ])}
          </AppText>
          {amount === undefined ? null : (
            <AppText weight="bold" tabular className="ml-auto">
              {formatAmount(amount)}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
});
