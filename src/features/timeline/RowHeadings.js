import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components';
import { PROPERTY_ROW_HEIGHT, UNIT_ROW_HEIGHT } from './timelineLayout';

const MAX_FONT_SCALE = 1.15;

export const UnitHeading = memo(function UnitHeading({ name, isActive, top }) {
  return (
    <View
      className="absolute inset-x-0 justify-center border-b border-mutedBackground pl-4 pr-1"
      style={{ top, height: UNIT_ROW_HEIGHT }}
    >
      <AppText
        variant="label"
        tone={isActive ? 'text' : 'mutedText'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </AppText>
    </View>
  );
});

export const PropertyHeading = memo(function PropertyHeading({ name, top }) {
  return (
    <View
      className="absolute inset-x-0 justify-center bg-mutedBackground px-4"
      style={{ top, height: PROPERTY_ROW_HEIGHT, pointerEvents: 'none' }}
    >
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        tone="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </AppText>
    </View>
  );
});
