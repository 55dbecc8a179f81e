import { ScrollView, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Chip } from './Chip';

function TabChips({ options, value, onChange, ...chipProps }) {
  return options.map((option) => (
    <Chip
      key={option.value}
      role="tab"
      variant="solid"
      label={option.label}
      disabled={option.disabled}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
      {...chipProps}
    />
  ));
}

/** Segments of equal width. On a narrow screen they take their labels' widths, and wrap if needed. */
export function SegmentedControl({ className = '', ...tabProps }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      role="tablist"
      className={`flex-row flex-wrap ${isNarrowScreen ? 'gap-x-1' : 'gap-x-2'} ${className}`}
    >
      <TabChips compact className={isNarrowScreen ? 'grow' : 'flex-1'} {...tabProps} />
    </View>
  );
}

/** A row of filters that scrolls to the screen's edges, across the parent's 16-point gutter. */
export function FilterChips({ className = '', ...tabProps }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={`-mx-4 grow-0 ${className}`}
      contentContainerClassName={`px-4 ${isNarrowScreen ? 'gap-1' : 'gap-2'}`}
    >
      <TabChips {...tabProps} />
    </ScrollView>
  );
}
