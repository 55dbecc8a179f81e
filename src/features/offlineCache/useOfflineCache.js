import { useEffect } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { selectMembershipId } from '../session/sessionSlice';
import { responseCached, selectCachedResponse, selectCachedResponses } from './offlineCacheSlice';

const MAX_PAGE_COUNT = 2;

function limitPages(data) {
  if (!data.pages) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

/**
 * Stores a query's response on the device, and supplies it as `currentData` until the server answers.
 *
 * @param {string | null} key Names the response, scope and filters included. Null turns caching off.
 * @param query The result of a query hook or an infinite query hook.
 */
export function useOfflineCache(key, query) {
  const store = useStore();
  const membershipId = useSelector(selectMembershipId);
  const { currentData, fulfilledTimeStamp: updatedAt } = query;
  const cachedResponse = useSelector((state) =>
    currentData ? undefined : selectCachedResponse(state, membershipId, key),
  );

  useEffect(() => {
    if (!key || !currentData) return;
    if (selectCachedResponse(store.getState(), membershipId, key)?.updatedAt === updatedAt) return;
    store.dispatch(responseCached({ membershipId, key, data: limitPages(currentData), updatedAt }));
  }, [store, membershipId, key, currentData, updatedAt]);

  if (!cachedResponse) return query;
  return { ...query, currentData: cachedResponse.data, fulfilledTimeStamp: cachedResponse.updatedAt };
}

/** Every `{ data, updatedAt }` that the device holds for the current membership, newest first. */
export function useCachedResponses() {
  return useSelector((state) => selectCachedResponses(state, selectMembershipId(state)), shallowEqual);
}
