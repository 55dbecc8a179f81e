import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Icon } from '../../components';
import { formatDate, formatMonth } from '../../utils/dateFormats';
import { addDays, getDayOfMonth, getMonth, listDates } from '../../utils/dates';
import { CONTENT_WIDTH, DAY_WIDTH, getColumnLeft, NAME_COLUMN_WIDTH } from './timelineLayout';
import { useScrollIndex } from './useScrollIndex';

const MAX_FONT_SCALE = 1.15;

const DateHeading = memo(function DateHeading({ date, originDate, isToday }) {
  const isMonthStart = getDayOfMonth(date) === 1;
  return (
    <View
      accessible
      aria-label={formatDate(date, 'full')}
      className="absolute inset-y-0 items-center justify-center"
      style={{ left: getColumnLeft(originDate, date), width: DAY_WIDTH }}
    >
      <AppText
        variant="caption"
        weight={isMonthStart ? 'bold' : 'regular'}
        tone={isMonthStart ? 'text' : 'mutedText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {isMonthStart ? formatMonth(getMonth(date), 'short') : formatDate(date, 'weekdayName')}
      </AppText>
      <View
        className={`h-[26px] w-[26px] items-center justify-center rounded-full ${isToday ? 'bg-action' : ''}`}
      >
        <AppText weight="bold" tone={isToday ? 'surface' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
    </View>
  );
});

function MonthButton({ originDate, scrollX, onPress }) {
  const { t } = useTranslation('calendar');
  const firstVisibleDate = addDays(originDate, useScrollIndex(scrollX, DAY_WIDTH));
  const month = getMonth(firstVisibleDate);
  return (
    <Pressable
      role="button"
      aria-label={`${formatMonth(month)}, ${t('timeline.goToDate')}`}
      onPress={() => onPress(firstVisibleDate)}
      className="justify-center pl-4 active:opacity-60"
      style={{ width: NAME_COLUMN_WIDTH }}
    >
      <View className="flex-row items-center gap-1">
        <AppText weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatMonth(month, 'short')}
        </AppText>
        <Icon name="chevron-down" size={14} tone="action" />
      </View>
      <AppText variant="caption" tone="mutedText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {month.slice(0, 4)}
      </AppText>
    </Pressable>
  );
}

/** The pinned dates, which follow the grid's horizontal offset on the UI thread. */
export function TimelineHeader({ range, originDate, today, scrollX, onPressMonth }) {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View className="h-14 flex-row border-b border-border bg-surface">
      <MonthButton originDate={originDate} scrollX={scrollX} onPress={onPressMonth} />
      <View className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1, width: CONTENT_WIDTH }, scrollStyle]}>
          {listDates(range.startDate, range.endDate).map((date) => (
            <DateHeading key={date} date={date} originDate={originDate} isToday={date === today} />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}
