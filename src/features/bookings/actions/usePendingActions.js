import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { baseApi } from '../../../api/baseApi';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Tracks the write in progress on each booking: `pendingActions` maps a booking id to its action.
 *
 * A fast response can put another button, or another guest's card, under the second half of a double tap.
 * `isDoubleTap()` is therefore true for every booking just after a write starts.
 */
export function usePendingActions() {
  const dispatch = useDispatch();
  const [pendingActions, setPendingActions] = useState({});
  const isWithinInterval = useRef(false);

  async function waitForDoubleTapInterval() {
    isWithinInterval.current = true;
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    isWithinInterval.current = false;
  }

  /**
   * `write` is the request's promise, or undefined when it has already finished. The action stays pending
   * through the refetch, so that a button of the old status is never enabled.
   */
  async function trackAction(action, bookingId, write) {
    setPendingActions((actions) => ({ ...actions, [bookingId]: action }));
    await Promise.all([write, waitForDoubleTapInterval()]);
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    setPendingActions((actions) => ({ ...actions, [bookingId]: undefined }));
  }

  return { pendingActions, trackAction, isDoubleTap: () => isWithinInterval.current };
}
