import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricCard } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatPercent } from '../../utils/numbers';
import { formatDayCount, formatNightCount } from './metricFormats';

export function StayCards({ report: { stays, blocks }, onExplain }) {
  const { t } = useTranslation('performance');
  const isNarrowScreen = useIsNarrowScreen();

  function getMetricProps(metric, icon) {
    return {
      label: t(`metrics.${metric}.label`),
      // Beside an icon, the longer labels would wrap on a narrow screen.
      icon: isNarrowScreen ? undefined : icon,
      onPress: () => onExplain(metric),
    };
  }

  return (
    <>
      <View className="flex-row gap-3">
        <MetricCard
          {...getMetricProps('average_stay', 'moon-outline')}
          value={formatNightCount(stays.average_stay_nights)}
          caption={t('common:bookingCount', { count: stays.booking_count })}
        />
        <MetricCard
          {...getMetricProps('lead_time', 'time-outline')}
          value={formatDayCount(stays.median_lead_time_days)}
          caption={t('median')}
        />
      </View>
      <View className="flex-row gap-3">
        <MetricCard
          {...getMetricProps('cancellation_rate', 'close-circle-outline')}
          value={formatPercent(stays.cancellation_rate, 1)}
          caption={t('cancelledCount', { count: stays.cancelled_count })}
        />
        <MetricCard
          {...getMetricProps('occupancy_including_blocked', 'bed-outline')}
          value={formatPercent(blocks.occupancy_including_blocked)}
          caption={t('includingBlocked')}
        />
      </View>
    </>
  );
}
