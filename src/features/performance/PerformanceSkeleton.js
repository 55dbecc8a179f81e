import { Card, SkeletonBlock } from '../../components';
import { MetricCardsSkeleton, MetricRowSkeleton } from './MetricSkeleton';

export function PerformanceSkeleton() {
  return (
    <>
      <Card className="h-[244px] justify-between">
        <SkeletonBlock className="h-5 w-24" />
        <MetricRowSkeleton />
        <MetricRowSkeleton />
      </Card>
      <MetricCardsSkeleton />
      <MetricCardsSkeleton />
    </>
  );
}
