import { useState } from 'react';

import { BandScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { QueryView } from '../features/connectivity/QueryView';
import { useStatsQuery } from '../features/dashboard/dashboardApi';
import { DashboardSkeleton } from '../features/dashboard/DashboardSkeleton';
import { FrontDeskShortcuts } from '../features/dashboard/FrontDeskShortcuts';
import { MonthToDateCards } from '../features/dashboard/MonthToDateCards';
import { NoBookingsCard } from '../features/dashboard/NoBookingsCard';
import { PeriodCard } from '../features/dashboard/PeriodCard';
import { PropertyChoiceCard } from '../features/dashboard/PropertyChoiceCard';
import { TonightCard } from '../features/dashboard/TonightCard';
import { useFrontDeskQuery } from '../features/frontDesk/frontDeskApi';
import { DEFAULT_PERIOD } from '../features/performance/PeriodControl';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';
import { useScope } from '../features/scope/useScope';
import { useToday } from '../features/session/sessionHooks';
import { formatDate } from '../utils/dateFormats';

// An empty or error state overlaps the band, so it needs a card's background.
const STATE_CARD_CLASSES = 'rounded-card border border-border bg-surface';

export function DashboardScreen() {
  const today = useToday();
  const { canReadAnalytics } = useScope();
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  // The top cards have their own query, so they stay on screen while another period loads. For the
  // default period both hooks share one request.
  const monthQuery = useStatsQuery(DEFAULT_PERIOD);
  const periodQuery = useStatsQuery(period);
  const frontDeskQuery = useFrontDeskQuery();
  const queries = canReadAnalytics ? [periodQuery, monthQuery, frontDeskQuery] : [frontDeskQuery];

  return (
    <BandScreen
      title={formatDate(today, 'headline')}
      headerRight={<ScopeSwitcher onBand />}
      banner={<OfflineBanner query={queries.find(({ currentData }) => currentData)} className="mb-2.5" />}
      onRefresh={() => Promise.all(queries.map(({ refetch }) => refetch()))}
    >
      <ScopeGate className={STATE_CARD_CLASSES}>
        {canReadAnalytics ? (
          <QueryView query={monthQuery} skeleton={<DashboardSkeleton />} className={STATE_CARD_CLASSES}>
            {(stats) => (
              <>
                <TonightCard tonight={stats.tonight} />
                <MonthToDateCards metrics={stats.month_to_date} />
                {stats.period.nights_sold === 0 ? <NoBookingsCard /> : null}
                <PeriodCard period={period} onChangePeriod={setPeriod} query={periodQuery} />
              </>
            )}
          </QueryView>
        ) : (
          <PropertyChoiceCard />
        )}
        <FrontDeskShortcuts lists={frontDeskQuery.currentData} />
      </ScopeGate>
    </BandScreen>
  );
}
