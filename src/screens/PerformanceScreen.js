import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ScreenScrollView, StackScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { QuerySection } from '../features/connectivity/QuerySection';
import { ShareButton } from '../features/exports/ShareButton';
import { BlockedNightsCard, ChannelsCard, PropertiesCard } from '../features/performance/BreakdownCards';
import { PaceCard } from '../features/performance/PaceCard';
import { usePerformanceQuery } from '../features/performance/performanceApi';
import { PerformanceSkeleton } from '../features/performance/PerformanceSkeleton';
import { DEFAULT_PERIOD, PeriodControl } from '../features/performance/PeriodControl';
import { StayCards } from '../features/performance/StayCards';
import { TotalsCard, YearComparisonCard } from '../features/performance/SummaryCards';
import { useMetricExplanation } from '../features/performance/useMetricExplanation';

export function PerformanceScreen({ navigation, route }) {
  const { t } = useTranslation('performance');
  const [period, setPeriod] = useState(route.params?.period ?? DEFAULT_PERIOD);
  const query = usePerformanceQuery(period);
  const { explainMetric, explanationSheet } = useMetricExplanation();
  const total = query.currentData?.total;

  return (
    <StackScreen
      title={t('title')}
      onBack={navigation.goBack}
      headerRight={total && <ShareButton dates={{ startDate: total.start_date, endDate: total.end_date }} />}
      controls={<PeriodControl period={period} onChange={setPeriod} />}
      banner={<OfflineBanner query={query} />}
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <QuerySection query={query} skeleton={<PerformanceSkeleton />} className="gap-3">
          {(report) => (
            <>
              <TotalsCard report={report} onExplain={explainMetric} />
              <StayCards report={report} onExplain={explainMetric} />
              <PropertiesCard report={report} onExplain={explainMetric} />
              <ChannelsCard report={report} onExplain={explainMetric} />
              <YearComparisonCard report={report} onExplain={explainMetric} />
              <PaceCard report={report} onExplain={explainMetric} />
              <BlockedNightsCard report={report} onExplain={explainMetric} />
              <AppText variant="caption" tone="mutedText" align="center">
                {t('hint')}
              </AppText>
            </>
          )}
        </QuerySection>
      </ScreenScrollView>
      {explanationSheet}
    </StackScreen>
  );
}
