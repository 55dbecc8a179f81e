import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import { draftRemoved, draftSaved, selectDraft } from './draftsSlice';

/** The draft that was saved under `key` when the component mounted, or undefined. */
export function useRestoredDraft(key) {
  const store = useStore();
  const [draft] = useState(() => selectDraft(store.getState(), key));
  useEffect(() => {
    store.dispatch(draftRemoved(key));
  }, [store, key]);
  return draft;
}

/** Saves `getDraft()` under `key` when an expired session unmounts the component. */
export function useSaveDraftOnExpiry(key, getDraft) {
  const store = useStore();
  const getLatestDraft = useEffectEvent(getDraft);
  useEffect(
    () => () => {
      const { status, userId } = store.getState().session;
      if (status === 'expired') store.dispatch(draftSaved({ userId, key, draft: getLatestDraft() }));
    },
    [store, key],
  );
}

/** Keeps a react-hook-form form's values over session expiry. `name` tells apart the forms of one screen. */
export function useFormDraft({ getValues, reset }, name = 'form') {
  const key = `${useRoute().key}/${name}`;
  const values = useRestoredDraft(key);
  useSaveDraftOnExpiry(key, getValues);
  useEffect(() => {
    if (values) reset(values, { keepDefaultValues: true });
  }, [values, reset]);
}

/** Like `useState`, but the value outlives session expiry: for example, which sheet holds an open form. */
export function useDraftState(name, initialValue) {
  const key = `${useRoute().key}/${name}`;
  const draft = useRestoredDraft(key);
  const [value, setValue] = useState(draft ? draft.value : initialValue);
  useSaveDraftOnExpiry(key, () => ({ value }));
  return [value, setValue];
}
