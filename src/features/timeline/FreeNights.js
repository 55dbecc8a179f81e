import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components';
import { clampNumber } from '../../utils/numbers';
import { DAY_WIDTH, NAME_COLUMN_WIDTH } from './timelineLayout';

// Keeps the touch that starts a scroll from highlighting a night.
const PRESS_DELAY_MS = 80;

/**
 * Consecutive free nights as one touch target, since a view for each night would slow scrolling.
 * `onPress` receives the index of the night that starts in the pressed column.
 */
export function FreeNights({ left, width, scrollX, description, onPress }) {
  const { t } = useTranslation('calendar');
  const [pressedIndex, setPressedIndex] = useState(null);

  // A screen reader's activation has no position, and selects the first visible night.
  function getNightIndex({ nativeEvent: { pageX = NAME_COLUMN_WIDTH } }) {
    const offset = scrollX.get() + pageX - NAME_COLUMN_WIDTH - left;
    return clampNumber(Math.round(offset / DAY_WIDTH), 0, width / DAY_WIDTH - 1);
  }

  return (
    <Pressable
      role="button"
      aria-label={description}
      accessibilityHint={t('timeline.freeHint')}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={(event) => setPressedIndex(getNightIndex(event))}
      onPressOut={() => setPressedIndex(null)}
      onPress={(event) => onPress(getNightIndex(event))}
      style={{ left, width }}
      className="absolute inset-y-0"
    >
      {pressedIndex === null ? null : (
        <View
          className="absolute inset-y-2 items-center justify-center rounded-control bg-selectedRange"
          style={{ left: pressedIndex * DAY_WIDTH, width: DAY_WIDTH, pointerEvents: 'none' }}
        >
          <Icon name="add" size={18} tone="action" />
        </View>
      )}
    </Pressable>
  );
}
