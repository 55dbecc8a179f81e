import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../components';

const NAME_WIDTH_CLASSES = ['w-32', 'w-40', 'w-28'];

export function FrontDeskSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-3">
      {NAME_WIDTH_CLASSES.map((widthClass) => (
        <Card key={widthClass} className="gap-2.5">
          <View className="flex-row justify-between">
            <SkeletonBlock className={`h-5 ${widthClass}`} />
            <SkeletonBlock round className="h-6 w-20" />
          </View>
          <SkeletonBlock className="h-3 w-44" />
          <SkeletonBlock className="h-3 w-36" />
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-11 w-20" />
            <SkeletonBlock className="h-11 flex-1" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
