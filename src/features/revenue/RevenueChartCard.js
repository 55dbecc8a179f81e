import { useTranslation } from 'react-i18next';

import { BarChart, Card, SkeletonBlock } from '../../components';
import { formatCompactMoney } from '../../utils/money';
import { QuerySection } from '../connectivity/QuerySection';
import { MetricSkeleton } from '../performance/MetricSkeleton';
import { useMoneyFormatter, useOrganisation } from '../session/sessionHooks';
import { RevenueTotal } from './RevenueTotal';

const SKELETON = (
  <>
    <MetricSkeleton className="h-[74px] w-3/4 justify-center" />
    <SkeletonBlock className="min-h-[154px] grow" />
  </>
);

/** A month's or a year's total and bars. `getChartProps(report)` returns the points and the selection. */
export function RevenueChartCard({ navigator, periodName, query, getChartProps }) {
  const { t } = useTranslation('revenue');
  const organisation = useOrganisation();
  const formatAmount = useMoneyFormatter();

  return (
    <Card padding="none" className="gap-1 px-4 pb-3 pt-2.5">
      {navigator}
      <QuerySection query={query} skeleton={SKELETON} className="gap-2">
        {(report) => (
          <>
            <RevenueTotal
              amount={report.total.room_revenue}
              caption={t('earnedAndAhead', {
                earned: formatAmount(report.total.earned_revenue),
                ahead: formatAmount(report.total.booked_ahead_revenue),
              })}
            />
            <BarChart
              formatAxisValue={(value) => formatCompactMoney(value, organisation)}
              summary={t('chartSummary', { periodName, amount: formatAmount(report.total.room_revenue) })}
              emptyNote={t('empty', { periodName })}
              {...getChartProps(report)}
            />
          </>
        )}
      </QuerySection>
    </Card>
  );
}
