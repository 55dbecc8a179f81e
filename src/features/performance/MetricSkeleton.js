import { View } from 'react-native';

import { SkeletonBlock } from '../../components';

export function MetricSkeleton() {
  return (
    <View className="flex-1 gap-2">
      <SkeletonBlock className="h-3.5 w-3/5" />
      <SkeletonBlock className="h-[22px] w-4/5" />
      <SkeletonBlock className="h-3 w-1/2" />
    </View>
  );
}

export function MetricRowSkeleton() {
  return (
    <View className="flex-row gap-3">
      <MetricSkeleton />
      <MetricSkeleton />
    </View>
  );
}
