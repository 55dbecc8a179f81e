import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreakdownRow, Metric } from '../../components';
import { formatNightRange } from '../../utils/dateFormats';
import { useScope } from '../scope/useScope';
import { useMoneyFormatter } from '../session/sessionHooks';
import { describeChange, describePointChange } from './changeDescriptions';
import { formatMetric } from './metricFormats';
import { ReportCard } from './ReportCard';

const METRICS = ['room_revenue', 'gbv', 'nights_sold', 'occupancy', 'adr', 'revpar'];

export function TotalsCard({ report: { total, today }, onExplain }) {
  const { t } = useTranslation('performance');
  const { scopeName } = useScope();
  const formatAmount = useMoneyFormatter();

  return (
    <ReportCard title={formatNightRange(total, today)} subtitle={scopeName}>
      <View className="-mr-3 flex-row flex-wrap">
        {METRICS.map((metric) => (
          <Metric
            key={metric}
            label={t(`metrics.${metric}.label`)}
            value={formatMetric(total, metric, formatAmount)}
            onPress={() => onExplain(metric)}
            className="w-1/2 py-1.5 pr-1"
          />
        ))}
      </View>
    </ReportCard>
  );
}

/** Compares the period's elapsed dates, with their own figures, so nights booked ahead do not inflate them. */
export function YearComparisonCard({ report, onExplain }) {
  const { t } = useTranslation('performance');
  const formatAmount = useMoneyFormatter();
  const { period_to_date: current, previous_year: previous, change, today } = report;
  if (!previous) return null;

  return (
    <ReportCard
      title={t('comparison.title')}
      subtitle={t('comparison.dates', {
        dates: formatNightRange(current, today),
        previousDates: formatNightRange(previous, today),
      })}
    >
      {METRICS.map((metric) => (
        <BreakdownRow
          key={metric}
          title={t(`metrics.${metric}.label`)}
          value={formatMetric(current, metric, formatAmount)}
          caption={t('comparison.previous', { value: formatMetric(previous, metric, formatAmount) })}
          delta={
            metric === 'occupancy'
              ? describePointChange(change.occupancy_difference)
              : describeChange(change[metric])
          }
          onPress={() => onExplain(metric)}
        />
      ))}
    </ReportCard>
  );
}
