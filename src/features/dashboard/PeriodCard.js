import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Metric, SectionHeader } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { formatNightRange } from '../../utils/dateFormats';
import { QuerySection } from '../connectivity/QuerySection';
import { describeChange } from '../performance/changeDescriptions';
import { formatMetric } from '../performance/metricFormats';
import { PeriodControl } from '../performance/PeriodControl';
import { useMetricExplanation } from '../performance/useMetricExplanation';
import { useMoneyFormatter } from '../session/sessionHooks';
import { PeriodFiguresSkeleton } from './DashboardSkeleton';
import { OccupancyTrend } from './OccupancyTrend';

// The first label is the longer one, and needs more than half of a narrow screen.
const METRIC_CLASSES = { gbv: 'min-w-32 flex-1', nights_sold: 'flex-1' };

/** A period always holds today, so its years are left out, which keeps the range on one line. */
function formatPeriodDates(period) {
  return formatNightRange(period).replace(/ \d{4}/g, '');
}

/** @param {{stats: import('../../api/baseApi').Schemas['Stats']}} props */
function PeriodTotals({ stats: { period, period_to_date: periodToDate, change, today } }) {
  const { t } = useTranslation('dashboard');
  const formatAmount = useMoneyFormatter();
  const { explainMetric, explanationSheet } = useMetricExplanation();
  // The totals include nights booked ahead, but the changes cover only the elapsed dates.
  const context = periodToDate.end_date < period.end_date ? 'elapsedDates' : 'wholePeriod';
  const zeroBaseDelta = { direction: 'flat', text: t('noneLastYear') };
  const comparisonNote = change && t('comparisonNote', { dates: formatNightRange(periodToDate, today) });

  return (
    <View className="flex-row gap-2">
      {Object.entries(METRIC_CLASSES).map(([metric, className]) => (
        <Metric
          key={metric}
          label={t(`performance:metrics.${metric}.label`)}
          value={formatMetric(period, metric, formatAmount)}
          delta={change && (describeChange(change[metric], { context }) ?? zeroBaseDelta)}
          onPress={() => explainMetric(metric, comparisonNote)}
          className={className}
        />
      ))}
      {explanationSheet}
    </View>
  );
}

export function PeriodCard({ period, onChangePeriod, query }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();

  return (
    <Card padding="none" className="gap-1.5 px-4 pb-3 pt-2.5">
      <PeriodControl period={period} onChange={onChangePeriod} />
      <QuerySection query={query} skeleton={<PeriodFiguresSkeleton />} className="gap-2">
        {(stats) => (
          <>
            <SectionHeader
              variant="muted"
              title={formatPeriodDates(stats.period)}
              actionLabel={t('performance:title')}
              onAction={() => navigation.navigate(ROUTES.performance, { period })}
            />
            <PeriodTotals stats={stats} />
            <OccupancyTrend stats={stats} />
          </>
        )}
      </QuerySection>
    </Card>
  );
}
