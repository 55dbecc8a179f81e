import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { shallowEqual } from 'react-redux';

import { getDateAtPoint } from '../../components';
import { addDays } from '../../utils/dates';
import { playSelectionHaptic } from '../../utils/haptics';

const LONG_PRESS_DURATION_MS = 300;

/** For the days of the grid. A Pressable with `onLongPress` does not count a long press as a tap. */
export const DRAGGABLE_DAY_PROPS = { delayLongPress: LONG_PRESS_DURATION_MS, onLongPress: () => {} };

/**
 * A long press and drag over a MonthGrid. `selection` holds the first and last selected night during the
 * drag, and `onSelectRange` receives them with an exclusive `endDate` on release.
 *
 * The pan fails when the finger moves before the long press, which leaves the touch to the scroll view,
 * and a shorter press never activates it, which leaves the tap to the day.
 */
export function useRangeDrag({ month, gridWidth, onSelectRange }) {
  const [selection, setSelection] = useState(null);

  useEffect(() => {
    if (selection) playSelectionHaptic();
  }, [selection]);

  const gesture = useMemo(() => {
    function getSelection({ x, y, translationX, translationY }) {
      const [firstNight, lastNight] = [
        getDateAtPoint({ month, gridWidth, x: x - translationX, y: y - translationY }),
        getDateAtPoint({ month, gridWidth, x, y }),
      ].sort();
      return { firstNight, lastNight };
    }

    function updateSelection(event) {
      const nextSelection = getSelection(event);
      setSelection((current) => (shallowEqual(current, nextSelection) ? current : nextSelection));
    }

    return Gesture.Pan()
      .withTestId('range-drag')
      .runOnJS(true)
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart(updateSelection)
      .onUpdate(updateSelection)
      .onEnd((event, isCompleted) => {
        const { firstNight, lastNight } = getSelection(event);
        if (isCompleted) onSelectRange({ startDate: firstNight, endDate: addDays(lastNight, 1) });
      })
      .onFinalize(() => setSelection(null));
  }, [month, gridWidth, onSelectRange]);

  return { gesture, selection };
}
