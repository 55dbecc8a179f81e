import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/colors';

const CELL_OFFSETS = [10, 39, 68];
const STAY_BARS = [
  { y: 34, x: 10, width: 46, color: colors.brand },
  { y: 51, x: 38, width: 52, color: colors.action },
  { y: 68, x: 22, width: 40, color: colors.brand },
];

function Page({ x, headerColor, children }) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect width={100} height={90} rx={10} fill={colors.surface} />
      <Path d="M0 24V10Q0 0 10 0H90Q100 0 100 10V24Z" fill={headerColor} />
      {CELL_OFFSETS.map((offset) => (
        <Rect key={offset} x={offset} y={10} width={22} height={5} rx={2.5} fill={colors.surface} />
      ))}
      {children}
    </G>
  );
}

/** A spreadsheet's rows becoming stays on a timeline. */
export function SpreadsheetIllustration() {
  return (
    <View aria-hidden className="items-center rounded-card bg-selectedRange py-7">
      <Svg width={256} height={90} viewBox="0 0 256 90">
        <Page x={0} headerColor={colors.secondaryText}>
          {STAY_BARS.flatMap(({ y }) =>
            CELL_OFFSETS.map((x) => (
              <Rect key={`${x},${y}`} x={x} y={y + 2} width={22} height={7} rx={2} fill={colors.border} />
            )),
          )}
        </Page>
        <Path
          d="M114 45H142M133 36L142 45L133 54"
          fill="none"
          stroke={colors.action}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Page x={156} headerColor={colors.brand}>
          {STAY_BARS.map(({ color, ...bar }) => (
            <Rect key={bar.y} {...bar} height={11} rx={5.5} fill={color} />
          ))}
        </Page>
      </Svg>
    </View>
  );
}
