import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../components';
import { MetricRowSkeleton, MetricSkeleton } from '../performance/MetricSkeleton';

export function PeriodFiguresSkeleton({ minHeight }) {
  return (
    <View className="gap-3 pt-1.5" style={{ minHeight }}>
      <SkeletonBlock className="h-4 w-20" />
      <MetricRowSkeleton />
      <SkeletonBlock className="min-h-24 grow" />
    </View>
  );
}

export function DashboardSkeleton() {
  // The first card stays outside the pulse, or the band would show through it.
  return (
    <>
      <Card>
        <Skeleton className="h-[84px] flex-row items-center gap-3">
          <MetricSkeleton />
          <SkeletonBlock round className="mr-5 h-16 w-16" />
        </Skeleton>
      </Card>
      <View className="flex-row gap-3">
        <Card padding="compact" className="flex-1 flex-row">
          <MetricSkeleton />
        </Card>
        <Card padding="compact" className="flex-1 flex-row">
          <MetricSkeleton />
        </Card>
      </View>
      <Card className="gap-1.5">
        <SkeletonBlock round className="h-9" />
        <PeriodFiguresSkeleton minHeight={250} />
      </Card>
    </>
  );
}
