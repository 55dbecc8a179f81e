import { useRef } from 'react';
import { Keyboard } from 'react-native';

const TOP_MARGIN = 12;
// In the form's order. The stay's section is the first, and has no entry.
const SECTION_FIELDS = {
  guest: ['guest_name', 'guest_phone'],
  guestCount: ['adults', 'children'],
  revenue: ['room_revenue'],
  email: ['guest_email'],
  notes: ['notes'],
};
const STAY_FIELDS = ['property_id', 'check_in', 'check_out', 'unit_id'];

/** Scrolls to the first section with an error. Focus cannot do this: pickers and steppers take none. */
export function useErrorScrolling() {
  const scrollViewRef = useRef(null);
  const sectionViews = useRef({});

  function scrollToOffset(y) {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y });
  }

  /** `errors` is keyed by field name. */
  function scrollToErrors(errors) {
    const hasError = (fields) => fields.some((field) => field in errors);
    if (hasError(STAY_FIELDS)) return scrollToOffset(0);
    const section = Object.keys(SECTION_FIELDS).find((name) => hasError(SECTION_FIELDS[name]));
    sectionViews.current[section]?.measureLayout(scrollViewRef.current.getInnerViewRef(), (_x, y) =>
      scrollToOffset(y - TOP_MARGIN),
    );
  }

  /** Returns the `ref` of the view that holds a section of SECTION_FIELDS. */
  function registerSection(name) {
    return (view) => {
      sectionViews.current[name] = view;
    };
  }

  return { scrollViewRef, scrollToTop: () => scrollToOffset(0), scrollToErrors, registerSection };
}
