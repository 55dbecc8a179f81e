import { Card, SkeletonBlock } from '../../components';
import { MetricCardsSkeleton, MetricRowSkeleton } from './MetricSkeleton';

export function PerformanceSkeleton() {
  return (
    <>
      <Card className="gap-3">
        <SkeletonBlock className="h-5 w-24" />
        <MetricRowSkeleton />
        <MetricRowSkeleton />
        <MetricRowSkeleton />
      </Card>
      <MetricCardsSkeleton />
      <MetricCardsSkeleton />
    </>
  );
}
