import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '../Card';

const PULSE_DURATION_MS = 800;

/** Pulses its children as one loading indicator. `className` lays out the children. */
export function Skeleton({ className = '', children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ round = false, className = '' }) {
  return <View className={`bg-border ${round ? 'rounded-full' : 'rounded-md'} ${className}`} />;
}

export function SkeletonList({ rowCount = 5, className = '' }) {
  return (
    <Skeleton className={`gap-3 ${className}`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <SkeletonBlock round className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/2" />
            <SkeletonBlock className="h-3 w-3/4" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function SkeletonForm({ fieldCount = 3, className = '' }) {
  return (
    <Skeleton className={`gap-4 ${className}`}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} className="gap-2">
          <SkeletonBlock className="h-3.5 w-24" />
          <SkeletonBlock className="h-[46px]" />
        </View>
      ))}
    </Skeleton>
  );
}
