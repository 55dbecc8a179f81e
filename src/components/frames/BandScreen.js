import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors } from '../../styles/colors';
import { ScreenHeader } from './ScreenHeader';

/** A scrolling screen under the orange band, which its first child overlaps. */
export function BandScreen({ banner, onRefresh, children, ...headerProps }) {
  // Tabs stay mounted, so the light status bar applies only while this one has the focus.
  const isFocused = useIsFocused();
  const refreshProps = usePullToRefresh(onRefresh, colors.surface);

  return (
    <View className="flex-1 bg-pageBackground">
      {isFocused ? <StatusBar style="light" /> : null}
      {/* Continues the band behind the content while iOS overscrolls. */}
      <View className="absolute left-0 right-0 top-0 h-1/2 bg-brand" />
      <ScreenHeader onBand {...headerProps} />
      <ScrollView contentContainerClassName="grow bg-pageBackground" {...refreshProps}>
        <View className="bg-brand">{banner}</View>
        <View className="-mb-10 h-[42px] bg-brand" />
        <View className="grow gap-3 px-4 pb-6">{children}</View>
      </ScrollView>
    </View>
  );
}
