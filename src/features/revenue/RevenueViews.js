import { useState } from 'react';

import { MonthNavigator, ScreenScrollView, Skeleton, SkeletonBlock, YearNavigator } from '../../components';
import { formatMonth } from '../../utils/dateFormats';
import { useMoneyFormatter, useToday } from '../session/sessionHooks';
import { DayList } from './DayList';
import { MonthList } from './MonthList';
import { RevenueChartCard } from './RevenueChartCard';
import { buildDailySeries, buildMonthlySeries } from './revenueSeries';

const SKELETON_ROW_COUNT = 4;

/** The chart's card reports a failure, so the rows under it have only a skeleton. */
function RevenueRows({ query: { currentData, error, isFetching }, children }) {
  if (currentData) return children(currentData);
  if (error || !isFetching) return null;
  return (
    <Skeleton className="gap-2">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} className="h-14" />
      ))}
    </Skeleton>
  );
}

export function DailyRevenueView({ query, month, onChangeMonth }) {
  const formatAmount = useMoneyFormatter();
  const today = useToday();
  const [touchedDate, setTouchedDate] = useState(null);
  const selectedDate = touchedDate?.startsWith(month) ? touchedDate : today;

  return (
    <ScreenScrollView onRefresh={query.refetch}>
      <RevenueChartCard
        navigator={<MonthNavigator month={month} onChange={onChangeMonth} />}
        periodName={formatMonth(month)}
        query={query}
        getChartProps={(report) => ({
          ...buildDailySeries(report, formatAmount),
          selectedIndex: report.days.findIndex(({ date }) => date === selectedDate),
          onSelect: (index) => setTouchedDate(report.days[index].date),
        })}
      />
      <RevenueRows query={query}>
        {(report) => <DayList report={report} selectedDate={selectedDate} />}
      </RevenueRows>
    </ScreenScrollView>
  );
}

export function MonthlyRevenueView({ query, year, onChangeYear, onOpenMonth }) {
  const formatAmount = useMoneyFormatter();

  return (
    <ScreenScrollView onRefresh={query.refetch}>
      <RevenueChartCard
        navigator={<YearNavigator year={year} onChange={onChangeYear} />}
        periodName={String(year)}
        query={query}
        getChartProps={(report) => buildMonthlySeries(report, formatAmount)}
      />
      <RevenueRows query={query}>
        {(report) => <MonthList report={report} year={year} onOpenMonth={onOpenMonth} />}
      </RevenueRows>
    </ScreenScrollView>
  );
}
