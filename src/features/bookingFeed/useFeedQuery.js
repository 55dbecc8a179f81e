import { useOfflineCache } from '../offlineCache/useOfflineCache';
import { useScope } from '../scope/useScope';
import { useToday } from '../session/sessionHooks';
import { useListFeedPagesInfiniteQuery } from './bookingFeedApi';
import { buildFeedParams } from './feedFilters';
import { getFirstLivePageIndex } from './feedPages';

/** The feed of the selected scope. `feedKey` changes whenever the list must start from the top. */
export function useFeedQuery({ filter, searchQuery }) {
  const { scope } = useScope();
  const params = buildFeedParams({ scope, filter, searchQuery, today: useToday() });
  const query = useListFeedPagesInfiniteQuery(params);
  const hasFirstPage = !query.currentData || getFirstLivePageIndex(query.currentData) === 0;
  const cacheKey = !searchQuery && hasFirstPage ? `bookingFeed/${scope}/${filter}` : null;
  return { query: useOfflineCache(cacheKey, query), feedKey: JSON.stringify(params) };
}
