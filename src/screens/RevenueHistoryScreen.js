import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, StackScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { ShareButton } from '../features/exports/ShareButton';
import { useDailyRevenueQuery, useMonthlyRevenueQuery } from '../features/revenue/revenueApi';
import { DailyRevenueView, MonthlyRevenueView } from '../features/revenue/RevenueViews';
import { useToday } from '../features/session/sessionHooks';
import { addMonths, getMonth, getMonthRange, getYear, getYearRange } from '../utils/dates';

const VIEWS = ['daily', 'monthly'];
const MONTHS_PER_YEAR = 12;

export function RevenueHistoryScreen({ navigation }) {
  const { t } = useTranslation('revenue');
  const today = useToday();
  const [view, setView] = useState('daily');
  const [month, setMonth] = useState(getMonth(today));
  const year = getYear(month);
  const dailyQuery = useDailyRevenueQuery(month);
  const monthlyQuery = useMonthlyRevenueQuery(year);
  const isDaily = view === 'daily';
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));

  function openMonth(nextMonth) {
    setMonth(nextMonth);
    setView('daily');
  }

  return (
    <StackScreen
      title={t('title')}
      onBack={navigation.goBack}
      headerRight={<ShareButton dates={isDaily ? getMonthRange(month) : getYearRange(year)} />}
      controls={<SegmentedControl options={viewOptions} value={view} onChange={setView} />}
      banner={<OfflineBanner query={isDaily ? dailyQuery : monthlyQuery} />}
    >
      {isDaily ? (
        <DailyRevenueView query={dailyQuery} month={month} onChangeMonth={setMonth} />
      ) : (
        <MonthlyRevenueView
          query={monthlyQuery}
          year={year}
          onChangeYear={(nextYear) => setMonth(addMonths(month, (nextYear - year) * MONTHS_PER_YEAR))}
          onOpenMonth={openMonth}
        />
      )}
    </StackScreen>
  );
}
