import { Text } from 'react-native';

import { colors } from '../styles/colors';
import { fontFamilies, textVariants } from '../styles/typography';

const MAX_FONT_SCALE = 1.6;

// Fitting does not scale lineHeight, so iOS shrinks the font to 4 points whenever pixel rounding leaves the
// frame lower than the line.
function createFittingStyle({ lineHeight }) {
  return { lineHeight: undefined, minHeight: lineHeight, includeFontPadding: false };
}

/** `variant` is a key of `textVariants`, `tone` a key of `colors` and `weight` a key of `fontFamilies`. */
export function AppText({
  variant = 'body',
  tone = 'text',
  weight,
  tabular = false,
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}) {
  const { weight: defaultWeight, ...metrics } = textVariants[variant];
  const textStyle = {
    ...metrics,
    // Lets a long word break inside a row instead of widening it.
    minWidth: 0,
    color: colors[tone],
    fontFamily: fontFamilies[weight ?? defaultWeight],
    ...(align && { textAlign: align }),
    ...(tabular && { fontVariant: ['tabular-nums'] }),
    ...(textProps.adjustsFontSizeToFit && createFittingStyle(metrics)),
  };
  // Unlike View, Text does not map aria-live to the native prop.
  return (
    <Text
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
