import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreakdownRow, ListRow, SectionHeader } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { ROUTES } from '../../navigation/routes';
import { formatDate } from '../../utils/dateFormats';
import { useMoneyFormatter } from '../session/sessionHooks';
import { describeDaySales } from './salesDescriptions';
import { groupDays } from './revenueSeries';

function DayRow({ day, selected }) {
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const rowProps = {
    title: formatDate(day.date),
    value: formatAmount(day.room_revenue),
    onPress: () => navigation.navigate(ROUTES.revenueDay, { date: day.date }),
  };

  if (!isNarrowScreen) return <ListRow {...rowProps} subtitle={describeDaySales(day)} selected={selected} />;
  // This layout runs the caption under the amount, which can be most of a narrow screen's width.
  return (
    <BreakdownRow
      {...rowProps}
      showChevron
      caption={describeDaySales(day)}
      className={`rounded-row border py-2.5 pl-3 pr-2 ${selected ? 'border-brand bg-brandTint' : 'border-border bg-surface'}`}
    />
  );
}

function DayGroup({ title, days }) {
  if (days.length === 0) return null;
  return (
    <>
      <SectionHeader variant="muted" title={title} className="mt-1" />
      {days.map((day) => (
        <DayRow key={day.date} day={day} />
      ))}
    </>
  );
}

/** The selected day comes first, directly under the bar that selected it. */
export function DayList({ report, selectedDate }) {
  const { t } = useTranslation('revenue');
  const { selectedDay, earnedDays, bookedAheadDays } = groupDays(report, selectedDate);
  return (
    <View className="gap-2">
      {selectedDay ? <DayRow selected day={selectedDay} /> : null}
      <DayGroup title={t('earned')} days={earnedDays} />
      <DayGroup title={t('bookedAhead')} days={bookedAheadDays} />
    </View>
  );
}
