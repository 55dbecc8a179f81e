import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { colors } from '../../styles/colors';

/** Fills its parent with the diagonal stripes that mark a blocked night. */
export const HatchPattern = memo(function HatchPattern() {
  const patternId = useId();
  return (
    <View aria-hidden className="absolute inset-0 bg-mutedBackground" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={12} height={12} patternUnits="userSpaceOnUse">
            <Path d="M0 0H6L0 6ZM12 0V6L6 12H0Z" fill={colors.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});
