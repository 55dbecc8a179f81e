import { Rect } from 'react-native-svg';

import { colors } from '../../styles/colors';
import { ChartFrame } from './ChartFrame';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 24;
const MIN_BAR_HEIGHT = 2;

/** Bars after `currentIndex` are pale. The bar at `selectedIndex`, or else the touched one, is dark. */
export function BarChart({
  points,
  currentIndex = points.length,
  selectedIndex,
  height = 154,
  ...frameProps
}) {
  function getBarColor(index, touchedIndex) {
    if (index === (selectedIndex ?? touchedIndex)) return colors.action;
    return index > currentIndex ? colors.brandSoft : colors.brand;
  }

  function renderMarks(scale, touchedIndex) {
    const barWidth = Math.min(scale.slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
    return points.map(({ value }, index) => {
      if (!value) return null;
      const barHeight = Math.max(scale.bottom - scale.getY(value), MIN_BAR_HEIGHT);
      return (
        <Rect
          key={index}
          testID="chart-bar"
          x={scale.getX(index) - barWidth / 2}
          y={scale.bottom - barHeight}
          width={barWidth}
          height={barHeight}
          rx={2}
          fill={getBarColor(index, touchedIndex)}
        />
      );
    });
  }

  return (
    <ChartFrame
      points={points}
      currentIndex={currentIndex}
      height={height}
      renderMarks={renderMarks}
      {...frameProps}
    />
  );
}
