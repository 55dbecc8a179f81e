import { View } from 'react-native';

import { ScreenHeader } from './ScreenHeader';

export function TabScreen({ banner, children, ...headerProps }) {
  return (
    <View className="flex-1 bg-pageBackground">
      <ScreenHeader {...headerProps} />
      {banner}
      <View className="flex-1">{children}</View>
    </View>
  );
}
