import { Pressable, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A header button that opens a list of choices. Without `onPress` it only shows its label. */
export function HeaderPill({ icon, label, onPress, onBand = false, accessibilityLabel }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={!onPress}
      onPress={onPress}
      className="shrink py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3 ${onBand ? 'bg-surface' : 'bg-mutedBackground'}`}
      >
        {icon && !isNarrowScreen ? <Icon name={icon} size={15} /> : null}
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
          {label}
        </AppText>
        {onPress ? <Icon name="chevron-down" size={15} /> : null}
      </View>
    </Pressable>
  );
}
