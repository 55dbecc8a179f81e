import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../../components';

const FIELD_WIDTH_CLASSES = ['w-24', 'w-20', 'w-16', 'w-28'];

export function BookingSkeleton() {
  return (
    <Skeleton className="gap-3">
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <SkeletonBlock round className="h-11 w-11" />
          <View className="gap-2">
            <SkeletonBlock className="h-5 w-32" />
            <SkeletonBlock className="h-3 w-40" />
          </View>
        </View>
        <View className="flex-row justify-between">
          <SkeletonBlock className="h-10 w-24" />
          <SkeletonBlock className="h-10 w-24" />
        </View>
      </Card>
      <Card className="gap-4">
        {FIELD_WIDTH_CLASSES.map((widthClass) => (
          <View key={widthClass} className="flex-row justify-between">
            <SkeletonBlock className={`h-4 ${widthClass}`} />
            <SkeletonBlock className="h-4 w-20" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
