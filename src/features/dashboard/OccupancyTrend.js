import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, LineChart } from '../../components';
import { formatNightRange } from '../../utils/dateFormats';
import { formatPercent } from '../../utils/numbers';
import { buildTrendPoints } from './trendPoints';

export function OccupancyTrend({ stats }) {
  const { t } = useTranslation('dashboard');
  const { points, currentIndex } = useMemo(() => buildTrendPoints(stats), [stats]);
  const hasDashedLine = stats.period.nights_sold > 0 && currentIndex < points.length - 1;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" weight="bold">
          {t(stats.trend_interval === 'week' ? 'trend.weeklyTitle' : 'trend.title')}
        </AppText>
        {hasDashedLine ? (
          <AppText variant="caption" tone="mutedText">
            {t('trend.legend')}
          </AppText>
        ) : null}
      </View>
      <LineChart
        points={points}
        currentIndex={currentIndex}
        maxValue={1}
        formatAxisValue={formatPercent}
        summary={t('trend.summary', {
          dates: formatNightRange(stats.period, stats.today),
          occupancy: formatPercent(stats.period.occupancy),
        })}
        emptyNote={t('trend.empty')}
      />
    </View>
  );
}
