import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../styles/colors';
import { clampNumber, formatPercent } from '../../utils/numbers';
import { AppText } from '../AppText';

const STROKE_WIDTH = 7;

/** Shows `ratio` (0 to 1, or null when undefined) as a ring around its percentage. */
export function RingChart({ ratio, label, size = 64 }) {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View accessible role="img" aria-label={`${label}, ${formatPercent(ratio)}`}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.selectedRange} />
        {ratio > 0 ? (
          <Circle
            {...circleProps}
            stroke={colors.brand}
            strokeLinecap="round"
            strokeDasharray={[circumference * clampNumber(ratio, 0, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText variant="rowTitle" weight="bold" allowFontScaling={false}>
          {formatPercent(ratio)}
        </AppText>
      </View>
    </View>
  );
}
