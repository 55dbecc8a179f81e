import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, Card, Divider } from '../../../components';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { formatDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { useToday } from '../../session/sessionHooks';
import { BookingStatusPill } from '../BookingStatusPill';

function StayDate({ label, date, align }) {
  const today = useToday();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="flex-1">
      <AppText variant="caption" tone="mutedText" align={align}>
        {label}
      </AppText>
      <AppText variant={isNarrowScreen ? 'body' : 'cardTitle'} weight="bold" align={align}>
        {formatDate(date, 'weekday', today)}
      </AppText>
    </View>
  );
}

export function StayCard({ booking }) {
  const { t } = useTranslation('bookings');
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {isNarrowScreen ? null : <Avatar name={booking.guest_name} />}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
          <View className="max-w-full">
            <AppText role="heading" variant="heading">
              {booking.guest_name}
            </AppText>
            <AppText variant="secondary" tone="mutedText">
              {joinDetails([booking.property_name, booking.unit_name])}
            </AppText>
          </View>
          <BookingStatusPill booking={booking} />
        </View>
      </View>
      <Divider />
      <View className="flex-row items-center gap-1">
        <StayDate label={t('fields.check_in')} date={booking.check_in} />
        <View className="rounded-full bg-mutedBackground px-2.5 py-1">
          <AppText variant="caption" weight="semibold">
            {t('common:nightCount', { count: booking.night_count })}
          </AppText>
        </View>
        <StayDate label={t('fields.check_out')} date={booking.check_out} align="right" />
      </View>
    </Card>
  );
}
