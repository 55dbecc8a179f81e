import { useRef } from 'react';
import { Keyboard } from 'react-native';

const STAY_FIELDS = ['property_id', 'check_in', 'check_out', 'unit_id'];
const GUEST_COUNT_FIELDS = ['adults', 'children'];

/** Scrolls to errors of the fields that cannot take focus. react-hook-form focuses the text fields itself. */
export function useErrorScrolling() {
  const scrollViewRef = useRef(null);
  const guestCountOffset = useRef(0);

  function scrollToOffset(y) {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y });
  }

  /** `errors` is keyed by field name. */
  function scrollToErrors(errors) {
    const fields = Object.keys(errors);
    if (fields.some((field) => STAY_FIELDS.includes(field))) scrollToOffset(0);
    else if (fields.some((field) => GUEST_COUNT_FIELDS.includes(field)))
      scrollToOffset(guestCountOffset.current);
  }

  function recordGuestCountLayout({ nativeEvent }) {
    guestCountOffset.current = nativeEvent.layout.y;
  }

  return { scrollViewRef, scrollToTop: () => scrollToOffset(0), scrollToErrors, recordGuestCountLayout };
}
