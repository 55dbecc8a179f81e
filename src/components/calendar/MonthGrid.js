import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { listWeekdayNames } from '../../utils/dateFormats';
import { addDays, DAYS_PER_WEEK, getMonthRange, getMonthWeeks } from '../../utils/dates';
import { clampNumber } from '../../utils/numbers';
import { AppText } from '../AppText';

// Fixed, so that a touch position maps to a date without measuring each cell.
export const WEEK_ROW_HEIGHT = 54;

/** Returns the date under a point relative to a MonthGrid, or the nearest date when there is none. */
export function getDateAtPoint({ month, x, y, gridWidth }) {
  const weeks = getMonthWeeks(month);
  const rowIndex = clampNumber(Math.floor(y / WEEK_ROW_HEIGHT), 0, weeks.length - 1);
  const columnIndex = clampNumber(Math.floor((x / gridWidth) * DAYS_PER_WEEK), 0, DAYS_PER_WEEK - 1);
  const { startDate, endDate } = getMonthRange(month);
  return weeks[rowIndex][columnIndex] ?? (rowIndex === 0 ? startDate : addDays(endDate, -1));
}

export function WeekdayHeader({ className = '' }) {
  return (
    <View aria-hidden className={`flex-row py-1 ${className}`}>
      {listWeekdayNames().map((name) => (
        <AppText
          key={name}
          variant="caption"
          weight="semibold"
          tone="mutedText"
          align="center"
          maxFontSizeMultiplier={1.2}
          className="flex-1"
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

/** Lays out the cells that `renderDay(date)` returns. Other props go to the outer View. */
export const MonthGrid = memo(function MonthGrid({ month, renderDay, ...viewProps }) {
  const weeks = useMemo(() => getMonthWeeks(month), [month]);
  return (
    <View {...viewProps}>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ height: WEEK_ROW_HEIGHT }}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {date ? renderDay(date) : null}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});
