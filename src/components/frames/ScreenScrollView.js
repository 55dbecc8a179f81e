import { ScrollView } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';

/** The `windowSize` of a list that can be long, in viewports. */
export const LIST_WINDOW_SIZE = 7;
export const LIST_CONTENT_STYLE = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: 16,
  paddingTop: 12,
  paddingBottom: 24,
};
export const LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON = { ...LIST_CONTENT_STYLE, paddingBottom: 96 };

export function ScreenScrollView({ onRefresh, ...scrollViewProps }) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
      {...refreshProps}
      {...scrollViewProps}
    />
  );
}
