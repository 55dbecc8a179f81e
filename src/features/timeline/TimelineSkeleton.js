import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components';

const BAR_CLASSES = ['w-40', 'ml-12 w-32', 'ml-5 w-24', 'ml-20 w-28', 'w-28', 'ml-10 w-40'];

export function TimelineSkeleton() {
  return (
    <Skeleton className="gap-4 p-4">
      {BAR_CLASSES.map((classes) => (
        <View key={classes} className="flex-row items-center gap-4">
          <SkeletonBlock className="h-3 w-14" />
          <SkeletonBlock className={`h-8 ${classes}`} />
        </View>
      ))}
    </Skeleton>
  );
}
