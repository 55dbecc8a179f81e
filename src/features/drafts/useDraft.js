import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import { draftRemoved, draftSaved, selectDraft } from './draftsSlice';

/**
 * Saves `getDraft()` when an expired session unmounts the component, and returns it on the mount that follows
 * the same user's sign-in. Otherwise returns undefined.
 */
export function useDraft(key, getDraft) {
  const store = useStore();
  const [restoredDraft] = useState(() => selectDraft(store.getState(), key));
  const getLatestDraft = useEffectEvent(getDraft);

  useEffect(() => {
    store.dispatch(draftRemoved(key));
    return () => {
      const { status, userId } = store.getState().session;
      if (status === 'expired') store.dispatch(draftSaved({ userId, key, draft: getLatestDraft() }));
    };
  }, [store, key]);

  return restoredDraft;
}
