import { useEffect, useMemo, useState } from 'react';

import { getFirstLivePageIndex, groupByCheckIn, hasCursorMismatch, mergePages, PAGE_SIZE } from './feedPages';

const PREFETCH_ROW_COUNT = PAGE_SIZE / 2;

function useMergedBookings(data) {
  const [merged, setMerged] = useState(() => ({ data, pages: mergePages([], data) }));
  if (merged.data !== data) setMerged({ data, pages: mergePages(merged.pages, data) });
  return useMemo(() => merged.pages.flat(), [merged]);
}

/** Returns a SectionList's props, and keeps the live pages of `query` around the visible rows. */
export function useFeedPaging(query) {
  const { currentData: data, isFetching, isError, hasNextPage } = query;
  const { fetchNextPage, fetchPreviousPage, refetch } = query;
  const bookings = useMergedBookings(data);
  const sections = useMemo(() => groupByCheckIn(bookings), [bookings]);
  // The viewport is in this page or in the one before it.
  const [targetPageIndex, setTargetPageIndex] = useState(0);

  useEffect(() => {
    if (isFetching || isError) return;
    const firstPageIndex = getFirstLivePageIndex(data);
    if (firstPageIndex > Math.max(targetPageIndex - 1, 0)) fetchPreviousPage();
    else if (hasCursorMismatch(data)) refetch();
    else if (hasNextPage && targetPageIndex >= firstPageIndex + data.pages.length) fetchNextPage();
  }, [data, targetPageIndex, isFetching, isError, hasNextPage, fetchNextPage, fetchPreviousPage, refetch]);

  function onViewableItemsChanged({ viewableItems }) {
    const rowIndex = bookings.findIndex(({ id }) => viewableItems.some(({ item }) => item.id === id));
    if (rowIndex >= 0) setTargetPageIndex(Math.floor((rowIndex + PREFETCH_ROW_COUNT) / PAGE_SIZE));
  }

  return { sections, onViewableItemsChanged };
}
