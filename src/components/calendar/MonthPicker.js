import { useState } from 'react';
import { View } from 'react-native';

import { getMonth } from '../../utils/dates';
import { MonthGrid, WEEK_ROW_HEIGHT, WeekdayHeader } from './MonthGrid';
import { MonthNavigator } from './MonthNavigator';

// Six rows fit every month, so the arrows stay under the finger from one month to the next.
const GRID_STYLE = { height: 6 * WEEK_ROW_HEIGHT };

export function MonthPicker({ initialDate, minDate, maxDate, onMonthChange, renderDay }) {
  const [month, setMonth] = useState(getMonth(initialDate));

  function changeMonth(nextMonth) {
    setMonth(nextMonth);
    onMonthChange?.(nextMonth);
  }

  return (
    <View>
      <MonthNavigator month={month} onChange={changeMonth} minDate={minDate} maxDate={maxDate} />
      <WeekdayHeader />
      <MonthGrid month={month} renderDay={renderDay} style={GRID_STYLE} />
    </View>
  );
}
