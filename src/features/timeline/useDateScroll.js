import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { addDays } from '../../utils/dates';
import {
  ANCHOR_OFFSET,
  getWindowRange,
  NAME_COLUMN_WIDTH,
  PAST_DAY_COUNT,
  WEEK_WIDTH,
} from './timelineLayout';
import { useScrollIndex } from './useScrollIndex';

/** The timeline's horizontal position. `scrollViewProps` go to the scroll view, and `range` follows it. */
export function useDateScroll(initialDate) {
  const viewportWidth = useWindowDimensions().width - NAME_COLUMN_WIDTH;
  const [anchorDate, setAnchorDate] = useState(initialDate);
  const scrollViewRef = useRef(null);
  const scrollX = useSharedValue(ANCHOR_OFFSET);
  const hasContentSize = useSharedValue(false);
  const recordScrollX = useAnimatedScrollHandler((event) => {
    if (hasContentSize.get()) scrollX.set(event.contentOffset.x);
  });
  const weekIndex = useScrollIndex(scrollX, WEEK_WIDTH);
  const originDate = addDays(anchorDate, -PAST_DAY_COUNT);
  const range = useMemo(
    () => getWindowRange({ originDate, weekIndex, viewportWidth }),
    [originDate, weekIndex, viewportWidth],
  );

  function goToDate(date) {
    setAnchorDate(date);
    scrollX.set(ANCHOR_OFFSET);
    scrollViewRef.current?.scrollTo({ x: ANCHOR_OFFSET, animated: false });
  }

  // A scroll view is at offset 0 until its content has a size: after it mounts, and after it was hidden.
  function restoreOffset(contentWidth) {
    hasContentSize.set(contentWidth > 0);
    scrollViewRef.current?.scrollTo({ x: scrollX.get(), animated: false });
  }

  const scrollViewProps = { ref: scrollViewRef, onScroll: recordScrollX, onContentSizeChange: restoreOffset };
  return { originDate, range, viewportWidth, scrollX, scrollViewProps, goToDate };
}
