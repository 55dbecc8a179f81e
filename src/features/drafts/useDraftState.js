import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useDraft } from './useDraft';

/** Like `useState`, but the value outlives session expiry: for example, which sheet holds an open form. */
export function useDraftState(name, initialValue) {
  const [editedState, setEditedState] = useState(null);
  const restoredState = useDraft(`${useRoute().key}/${name}`, () => editedState ?? restoredState);
  const { value } = editedState ?? restoredState ?? { value: initialValue };
  return [value, (nextValue) => setEditedState({ value: nextValue })];
}
