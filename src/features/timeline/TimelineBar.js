import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { AppText, HatchPattern, Icon } from '../../components';
import { colors } from '../../styles/colors';
import { getToneColors } from '../../styles/tones';
import { DAY_WIDTH } from './timelineLayout';

const styles = StyleSheet.create({
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.pageBackground,
  },
  label: { columnGap: 3, paddingLeft: 5 },
});

/** Fills the visible part of a bar whose start is off screen, and hides when that part is too narrow. */
function BarLabel({ left, width, scrollX, label, icon, tone }) {
  // A derived value changes only for the bars that cross the edge, so no other label is updated.
  const offset = useDerivedValue(() => clamp(scrollX.get() - left, 0, width));
  const layoutStyle = useAnimatedStyle(() => {
    const visibleWidth = width - offset.get();
    // Under two nights there is no room for the icon beside the text.
    const isStacked = visibleWidth < 2 * DAY_WIDTH;
    return {
      // A margin, unlike a transform, narrows the text, which then ellipsises.
      marginLeft: offset.get(),
      flexDirection: isStacked ? 'column' : 'row',
      alignItems: isStacked ? 'flex-start' : 'center',
      opacity: visibleWidth < DAY_WIDTH ? 0 : 1,
    };
  });
  const isOneNight = width === DAY_WIDTH;

  return (
    <View className="mr-0.5 overflow-hidden">
      <Animated.View style={[styles.label, layoutStyle]}>
        <Icon name={icon} size={11} tone={tone} />
        <AppText
          variant={isOneNight ? 'micro' : 'caption'}
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={isOneNight ? 1 : 1.15}
          className="max-w-full shrink"
        >
          {label}
        </AppText>
      </Animated.View>
    </View>
  );
}

/** Consecutive nights that are not free. */
export function TimelineBar({ isHatched = false, isOutlined = false, description, onPress, ...labelProps }) {
  const { left, width, tone } = labelProps;
  return (
    <Pressable
      role="button"
      aria-label={description}
      disabled={!onPress}
      onPress={onPress}
      style={{ left, width }}
      className="absolute inset-y-0 px-px py-2 active:opacity-60"
    >
      <View
        className="flex-1 justify-center overflow-hidden rounded-control"
        style={isOutlined ? styles.outline : { backgroundColor: getToneColors(tone).background }}
      >
        {isHatched ? <HatchPattern /> : null}
        <BarLabel {...labelProps} />
      </View>
    </Pressable>
  );
}
