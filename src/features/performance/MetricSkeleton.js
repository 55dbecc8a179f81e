import { View } from 'react-native';

import { Card, SkeletonBlock } from '../../components';

export function MetricSkeleton({ className = 'flex-1' }) {
  return (
    <View className={`gap-2 ${className}`}>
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

export function MetricCardsSkeleton() {
  return (
    <View className="flex-row gap-3">
      <Card padding="compact" className="flex-1 flex-row">
        <MetricSkeleton />
      </Card>
      <Card padding="compact" className="flex-1 flex-row">
        <MetricSkeleton />
      </Card>
    </View>
  );
}
