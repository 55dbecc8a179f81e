import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/colors';

const RAFTER_POSITIONS = [22, 63, 104, 145, 186, 227, 268];
const ARCH_POSITIONS = [38, 120, 202];

/** The building, 302 wide and 200 high. */
function Building() {
  return (
    <>
      <Rect x={18} y={28} width={266} height={172} fill={colors.surface} />
      {RAFTER_POSITIONS.map((x) => (
        <Rect key={x} x={x} width={12} height={20} rx={3} fill={colors.brand} />
      ))}
      <Rect y={16} width={302} height={14} rx={4} fill={colors.brand} />
      {ARCH_POSITIONS.map((x) => (
        <Path key={x} d={`M${x} 200V102a31 31 0 0 1 62 0V200Z`} fill={colors.action} />
      ))}
    </>
  );
}

/** Fills its parent. The scene stays whole at any aspect ratio, and the landscape extends sideways. */
export function SignInIllustration({ className = '' }) {
  return (
    <View aria-hidden className={`flex-1 overflow-hidden bg-illustrationSky ${className}`}>
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 80 390 360" preserveAspectRatio="xMidYMax meet">
          <Circle cx={282} cy={168} r={62} fill={colors.illustrationSun} />
          <Path
            d="M-600 350H-60Q-30 345 0 330Q70 295 160 310T330 336Q365 330 390 300Q450 240 560 330H990V440H-600Z"
            fill={colors.illustrationHill}
          />
          <G transform="translate(44 184)">
            <Building />
          </G>
          <Rect x={-600} y={384} width={1590} height={57} fill={colors.brand} />
        </Svg>
      </View>
    </View>
  );
}
