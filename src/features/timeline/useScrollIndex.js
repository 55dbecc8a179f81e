import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How many whole `stepSize`s the shared `offset` has scrolled. It renders only when that count changes. */
export function useScrollIndex(offset, stepSize) {
  const [index, setIndex] = useState(() => Math.floor(offset.get() / stepSize));
  useAnimatedReaction(
    () => Math.floor(offset.get() / stepSize),
    (currentIndex, previousIndex) => {
      if (currentIndex !== previousIndex) scheduleOnRN(setIndex, currentIndex);
    },
  );
  return index;
}
