import { Circle, G, Line, Path } from 'react-native-svg';

import { colors } from '../../styles/colors';
import { ChartFrame } from './ChartFrame';
import { listLineSegments } from './chartGeometry';

const LINE_PROPS = { fill: 'none', stroke: colors.brand, strokeLinecap: 'round', strokeLinejoin: 'round' };

function getLinePath(segment) {
  // Repeating the first position makes a segment of one point draw as a dot.
  return `M${[segment[0], ...segment].map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function PointMarker({ point, x, scale }) {
  if (!point || point.value === null) return null;
  return (
    <Circle
      cx={x}
      cy={scale.getY(point.value)}
      r={4}
      fill={colors.surface}
      stroke={colors.brand}
      strokeWidth={2}
    />
  );
}

/** The line is solid up to `currentIndex` and dashed after it. A null value leaves a gap. */
export function LineChart({ points, currentIndex = points.length, height = 104, ...frameProps }) {
  function renderMarks(scale, touchedIndex) {
    const markedIndex = touchedIndex >= 0 ? touchedIndex : currentIndex;
    const markedX = scale.getX(markedIndex);
    return (
      <>
        {listLineSegments(points, scale, 0, currentIndex).map((segment) => (
          <G key={segment[0].x}>
            <Path
              d={`${getLinePath(segment)}V${scale.bottom}H${segment[0].x}Z`}
              fill={colors.brand}
              fillOpacity={0.12}
            />
            <Path d={getLinePath(segment)} strokeWidth={2.25} {...LINE_PROPS} />
          </G>
        ))}
        {listLineSegments(points, scale, currentIndex, points.length).map((segment) => (
          <Path
            key={segment[0].x}
            d={getLinePath(segment)}
            strokeWidth={1.75}
            strokeDasharray={[3, 5]}
            strokeOpacity={0.75}
            {...LINE_PROPS}
          />
        ))}
        {touchedIndex >= 0 ? (
          <Line x1={markedX} x2={markedX} y1={scale.top} y2={scale.bottom} stroke={colors.inputBorder} />
        ) : null}
        <PointMarker point={points[markedIndex]} x={markedX} scale={scale} />
      </>
    );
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
