import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DayCell, MonthGrid } from '../../components';
import { useToday } from '../session/sessionHooks';
import { describeDay, getDayStyle } from './calendarDays';
import { DRAGGABLE_DAY_PROPS, useRangeDrag } from './useRangeDrag';

function getSelectionStyle(date, selection) {
  if (!selection || date < selection.firstNight || date > selection.lastNight) return null;
  const isEdge = date === selection.firstNight || date === selection.lastNight;
  return { appearance: isEdge ? 'rangeEdge' : 'rangeInside' };
}

/** A month's booked, blocked and free days. Tap one, or long-press and drag over several. */
export function OccupancyGrid({ month, days, onSelectDate, onSelectRange }) {
  const today = useToday();
  const [gridWidth, setGridWidth] = useState(0);
  const { gesture, selection } = useRangeDrag({ month, gridWidth, onSelectRange });
  const cellPropsByDate = useMemo(
    () => new Map(days.map((day) => [day.date, { ...getDayStyle(day), description: describeDay(day) }])),
    [days],
  );

  function renderDay(date) {
    return (
      <DayCell
        date={date}
        isToday={date === today}
        onPress={onSelectDate}
        {...DRAGGABLE_DAY_PROPS}
        {...cellPropsByDate.get(date)}
        {...getSelectionStyle(date, selection)}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="occupancy-grid"
        collapsable={false}
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
      >
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
    </GestureDetector>
  );
}
