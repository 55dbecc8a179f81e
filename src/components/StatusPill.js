import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BOOKING_STATUS_TONES, getToneColors } from '../styles/tones';
import { AppText } from './AppText';

/** Shows a booking `status`, or any `label` in a `tone`. */
export function StatusPill({
  status,
  label,
  tone = BOOKING_STATUS_TONES[status] ?? 'neutral',
  className = '',
}) {
  const { t } = useTranslation();
  const { foreground, background } = getToneColors(tone);
  return (
    <View className={`rounded-full px-2.5 py-1 ${className}`} style={{ backgroundColor: background }}>
      <AppText variant="caption" weight="semibold" numberOfLines={1} style={{ color: foreground }}>
        {label ?? t(`bookingStatus.${status}`)}
      </AppText>
    </View>
  );
}
