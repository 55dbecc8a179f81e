import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, HatchPattern, Icon } from '../../components';

const SWATCH_CLASSES = 'h-3 w-3 overflow-hidden rounded';

function LegendItem({ label, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <AppText variant="caption" tone="mutedText">
        {label}
      </AppText>
    </View>
  );
}

export function MonthLegend() {
  const { t } = useTranslation('calendar');
  return (
    <View aria-hidden className="mt-2.5 flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      <LegendItem label={t('day.booked')}>
        <View className={`${SWATCH_CLASSES} bg-fullyBooked`} />
      </LegendItem>
      <LegendItem label={t('day.free')}>
        <View className={`${SWATCH_CLASSES} border border-inputBorder`} />
      </LegendItem>
      <LegendItem label={t('day.blocked')}>
        <View className={SWATCH_CLASSES}>
          <HatchPattern />
        </View>
      </LegendItem>
      <LegendItem label={t('day.partlyBlocked')}>
        <Icon name="ban" size={11} tone="neutral" />
      </LegendItem>
    </View>
  );
}
