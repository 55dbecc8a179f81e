import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText, LIST_CONTENT_STYLE, SectionHeader } from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatMonth } from '../../utils/dateFormats';
import { addDays, getMonth, getMonthRange } from '../../utils/dates';
import { BlockListItem } from '../blocks/BlockListItem';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { useToday } from '../session/sessionHooks';
import { useGetCalendarQuery } from './calendarApi';
import { DaySheet } from './DaySheet';
import { MonthCard } from './MonthCard';

export function MonthView({ propertyId, month, onChangeMonth, onOpenBlock, onOpenNewBlock }) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const monthRange = getMonthRange(month);
  const query = useGetCalendarQuery({ scope: propertyId, ...monthRange });
  const refreshProps = usePullToRefresh(query.refetch);
  const [selectedDate, setSelectedDate] = useState(null);
  const calendar = query.currentData;
  const selectedDay = calendar?.days.find(({ date }) => date === selectedDate);

  function blockRange(range) {
    setSelectedDate(null);
    onOpenNewBlock(propertyId, range);
  }

  function blockNight(date) {
    blockRange({ startDate: date, endDate: addDays(date, 1) });
  }

  const header = (
    <View className="gap-3.5">
      <MonthCard
        query={query}
        month={month}
        onChangeMonth={onChangeMonth}
        onSelectDate={setSelectedDate}
        onSelectRange={blockRange}
      />
      {calendar ? (
        <SectionHeader
          title={t('month.blocksTitle')}
          actionLabel={t('blockDates')}
          onAction={() => blockNight(getMonth(today) === month ? today : monthRange.startDate)}
        />
      ) : null}
    </View>
  );
  const footer = calendar ? (
    <AppText variant="caption" tone="mutedText" align="center">
      {calendar.blocks.length === 0 ? `${t('month.noBlocks', { month: formatMonth(month, 'name') })}\n` : ''}
      {t('month.dragHint')}
    </AppText>
  ) : null;

  return (
    <>
      <OfflineBanner query={query} />
      <FlatList
        data={calendar?.blocks}
        renderItem={({ item }) => <BlockListItem block={item} onPress={onOpenBlock} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={LIST_CONTENT_STYLE}
        {...refreshProps}
      />
      {selectedDay ? (
        <DaySheet
          propertyId={propertyId}
          calendar={calendar}
          day={selectedDay}
          onOpenBlock={onOpenBlock}
          onBlockNight={blockNight}
          onClose={() => setSelectedDate(null)}
        />
      ) : null}
    </>
  );
}
