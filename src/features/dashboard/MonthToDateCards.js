import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricCard } from '../../components';
import { useMetricExplanation } from '../performance/useMetricExplanation';
import { useMoneyFormatter } from '../session/sessionHooks';

const METRIC_ICONS = { adr: 'pricetag-outline', revpar: 'trending-up-outline' };

export function MonthToDateCards({ metrics }) {
  const { t } = useTranslation('dashboard');
  const formatAmount = useMoneyFormatter();
  const { explainMetric, explanationSheet } = useMetricExplanation();

  return (
    <View className="flex-row gap-3">
      {Object.entries(METRIC_ICONS).map(([metric, icon]) => (
        <MetricCard
          key={metric}
          icon={icon}
          label={t(`performance:metrics.${metric}.label`)}
          value={formatAmount(metrics[metric])}
          caption={t('monthToDate')}
          onPress={() => explainMetric(metric)}
        />
      ))}
      {explanationSheet}
    </View>
  );
}
