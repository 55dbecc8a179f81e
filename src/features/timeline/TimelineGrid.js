import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON } from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { DateColumns } from './DateColumns';
import { PropertyHeading, UnitHeading } from './RowHeadings';
import { CONTENT_WIDTH, layOutRows, NAME_COLUMN_WIDTH, UNIT_ROW_HEIGHT } from './timelineLayout';
import { TimelineRow } from './TimelineRow';
import { useScrollIndex } from './useScrollIndex';

const SCROLL_STEP = 3 * UNIT_ROW_HEIGHT;
const OVERSCAN_HEIGHT = 8 * UNIT_ROW_HEIGHT;
const CONTENT_STYLE = { paddingBottom: LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON.paddingBottom };

/**
 * A horizontal scroll view beside the unit names, both inside one vertical scroll view, so that names and
 * rows move together natively. Only the rows near the viewport are mounted.
 */
export function TimelineGrid({ calendar, hasPropertyRows, dateScroll, today, onRefresh, onOpenBlock }) {
  const { originDate, range, scrollX, scrollViewProps } = dateScroll;
  const { height: windowHeight } = useWindowDimensions();
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollY = useSharedValue(0);
  const recordScrollY = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const viewportTop = useScrollIndex(scrollY, SCROLL_STEP) * SCROLL_STEP;
  const { unitRows, propertyRows, height } = useMemo(
    () => layOutRows(calendar.units, hasPropertyRows),
    [calendar.units, hasPropertyRows],
  );

  const isNearViewport = ({ top }) =>
    top >= viewportTop - OVERSCAN_HEIGHT && top < viewportTop + windowHeight + OVERSCAN_HEIGHT;
  const mountedRows = unitRows.filter(isNearViewport);

  return (
    <Animated.ScrollView
      testID="timeline-units"
      onScroll={recordScrollY}
      contentContainerStyle={CONTENT_STYLE}
      {...refreshProps}
    >
      <View className="flex-row" style={{ height }}>
        <View className="border-r border-border bg-surface" style={{ width: NAME_COLUMN_WIDTH }}>
          {mountedRows.map(({ unit, top }) => (
            <UnitHeading key={unit.id} name={unit.name} isActive={unit.active} top={top} />
          ))}
        </View>
        <Animated.ScrollView
          testID="timeline-dates"
          horizontal
          showsHorizontalScrollIndicator={false}
          {...scrollViewProps}
        >
          <View className="bg-neutralTint" style={{ width: CONTENT_WIDTH, height }}>
            <DateColumns range={range} loadedRange={calendar.range} originDate={originDate} today={today} />
            {mountedRows.map(({ unit, top }) => (
              <TimelineRow
                key={unit.id}
                unit={unit}
                top={top}
                range={calendar.range}
                originDate={originDate}
                scrollX={scrollX}
                onOpenBlock={onOpenBlock}
              />
            ))}
          </View>
        </Animated.ScrollView>
        {propertyRows.filter(isNearViewport).map(({ id, name, top }) => (
          <PropertyHeading key={id} name={name} top={top} />
        ))}
      </View>
    </Animated.ScrollView>
  );
}
