import { Card, Skeleton, SkeletonBlock } from '../../components';
import { MetricCardsSkeleton, MetricRowSkeleton, MetricSkeleton } from '../performance/MetricSkeleton';

export function PeriodFiguresSkeleton() {
  return (
    <>
      <SkeletonBlock className="my-1 h-4 w-20" />
      <MetricRowSkeleton />
      <SkeletonBlock className="min-h-24 grow" />
    </>
  );
}

export function DashboardSkeleton() {
  // The first card itself stays outside the pulse, or the band would show through it.
  return (
    <>
      <Card>
        <Skeleton className="h-[84px] flex-row items-center gap-3">
          <MetricSkeleton />
          <SkeletonBlock round className="mr-5 h-16 w-16" />
        </Skeleton>
      </Card>
      <Skeleton className="gap-3">
        <MetricCardsSkeleton />
        <Card className="h-[309px] gap-2">
          <SkeletonBlock round className="h-9" />
          <PeriodFiguresSkeleton />
        </Card>
      </Skeleton>
    </>
  );
}
