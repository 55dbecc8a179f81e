import { createSlice } from '@reduxjs/toolkit';

import { isSessionEnded, sessionRestored } from '../session/sessionSlice';

// The cache is one AsyncStorage item, and Android cannot read back an item of over 2 MB.
export const MAX_CACHE_LENGTH = 1_000_000;
export const MAX_ENTRY_COUNT = 60;

function evictOldest(entries) {
  let totalLength = 0;
  return entries
    .slice(0, MAX_ENTRY_COUNT)
    .filter(({ length }) => (totalLength += length) <= MAX_CACHE_LENGTH);
}

/**
 * The latest responses of the queries that opted in, newest first. A membership is one user in one
 * organisation, so `membershipId` keeps both apart.
 */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: [],
  reducers: {
    responseCached(entries, { payload: { membershipId, key, data, updatedAt } }) {
      const entry = { membershipId, key, data, updatedAt, length: JSON.stringify(data).length };
      const otherEntries = entries.filter(
        (other) => other.membershipId !== membershipId || other.key !== key,
      );
      return entry.length > MAX_CACHE_LENGTH ? otherEntries : evictOldest([entry, ...otherEntries]);
    },
    offlineCacheCleared: () => [],
    membershipCacheCleared: (entries, { payload: membershipId }) =>
      entries.filter((entry) => entry.membershipId !== membershipId),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionRestored, (entries, { payload }) => payload.entries ?? [])
      .addMatcher(isSessionEnded, () => []),
  selectors: {
    selectCachedResponses: (entries, membershipId) =>
      entries.filter((entry) => entry.membershipId === membershipId),
    selectCachedResponse: (entries, membershipId, key) =>
      entries.find((entry) => entry.membershipId === membershipId && entry.key === key),
  },
});

export const { membershipCacheCleared, offlineCacheCleared, responseCached } = offlineCacheSlice.actions;
export const { selectCachedResponse, selectCachedResponses } = offlineCacheSlice.selectors;
