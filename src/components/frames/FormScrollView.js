import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Leaves room under the focused input for its hint or error.
const INPUT_MARGIN = 40;

/** A scroll view that keeps the focused input visible when the keyboard reduces its height. */
export function FormScrollView({ ref, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    scrollViewRef.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
        input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
          const overflow = inputTop + inputHeight + INPUT_MARGIN - (viewportTop + viewportHeight);
          if (overflow > 0) scrollViewRef.current?.scrollTo({ y: scrollOffset.current + overflow });
        });
      });
  }, []);

  // The height changes before this event on iOS. On Android it changes afterwards, which onLayout covers.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function recordScrollOffset(event) {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      onScroll={recordScrollOffset}
      scrollEventThrottle={32}
      {...scrollViewProps}
    />
  );
}
