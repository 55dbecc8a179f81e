import { useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { ChartAxes } from './ChartAxes';
import { createScale, estimateLabelWidth, getAxisMax, layOutAxisLabels } from './chartGeometry';

const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 20;
// Leaves room for the marker of the last point.
const RIGHT_MARGIN = 2;
const NO_POINTER_EVENTS = { pointerEvents: 'none' };

/** Sits above the touched point: the spacers divide the free width in proportion to its position. */
function ChartTooltip({ point, positionRatio }) {
  return (
    <View className="absolute -top-4 left-0 right-0 flex-row" style={NO_POINTER_EVENTS}>
      <View style={{ flexGrow: positionRatio }} />
      <View className="shrink rounded-md bg-text px-2 py-1">
        <AppText variant="caption" weight="semibold" tone="surface">
          {joinDetails([point.label, point.valueLabel])}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - positionRatio }} />
    </View>
  );
}

/** Provides axes, the touched value and the empty note. `renderMarks(scale, touchedIndex)` draws the data. */
export function ChartFrame({
  points,
  currentIndex,
  maxValue,
  formatAxisValue,
  height,
  summary,
  emptyNote,
  onSelect,
  renderMarks,
  className = '',
}) {
  const [width, setWidth] = useState(0);
  const [touchedLabel, setTouchedLabel] = useState(null);
  // The label identifies the touched point, so the tooltip closes when the chart shows other dates.
  const touchedIndex = points.findIndex(({ label }) => label === touchedLabel);

  const isEmpty = !points.some(({ value }) => value > 0);
  const axisMax = maxValue ?? getAxisMax(points.map(({ value }) => value ?? 0));
  const tickValues = isEmpty && !maxValue ? [0] : [0, axisMax / 2, axisMax];
  const ticks = tickValues.map((value) => ({ value, text: formatAxisValue(value) }));
  const scale = createScale({
    left: Math.max(...ticks.map(({ text }) => estimateLabelWidth(text))) + 8,
    right: width - RIGHT_MARGIN,
    top: TOP_MARGIN,
    bottom: height - BOTTOM_MARGIN,
    pointCount: points.length,
    axisMax,
  });

  function getTouchedIndex(event) {
    return scale.getIndex(event.nativeEvent.locationX);
  }

  function showValue(event) {
    setTouchedLabel(points[getTouchedIndex(event)].label);
  }

  return (
    <View
      className={className}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View
        accessible
        role="img"
        aria-label={isEmpty ? emptyNote : summary}
        className="flex-1"
        onStartShouldSetResponder={() => !isEmpty}
        onResponderGrant={showValue}
        onResponderMove={showValue}
        onResponderRelease={(event) => onSelect?.(getTouchedIndex(event))}
        onResponderTerminate={() => setTouchedLabel(null)}
      >
        {width > 0 ? (
          <View style={NO_POINTER_EVENTS}>
            <Svg width={width} height={height}>
              <ChartAxes scale={scale} ticks={ticks} labels={layOutAxisLabels(points, scale, currentIndex)} />
              {isEmpty ? null : renderMarks(scale, touchedIndex)}
            </Svg>
          </View>
        ) : null}
      </View>
      {isEmpty ? (
        <View
          aria-hidden
          className="absolute right-0 top-0 items-center justify-center"
          style={{ left: scale.left, bottom: BOTTOM_MARGIN - TOP_MARGIN }}
        >
          <AppText variant="secondary" tone="mutedText" align="center" className="bg-surface px-2">
            {emptyNote}
          </AppText>
        </View>
      ) : null}
      {touchedIndex >= 0 ? (
        <ChartTooltip point={points[touchedIndex]} positionRatio={(touchedIndex + 0.5) / points.length} />
      ) : null}
    </View>
  );
}
