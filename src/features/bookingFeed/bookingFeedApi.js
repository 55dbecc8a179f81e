import { baseApi } from '../../api/baseApi';
import { MAX_LIVE_PAGE_COUNT, PAGE_SIZE } from './feedPages';

export const { useListFeedPagesInfiniteQuery, useHasBookingsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFeedPages: build.infiniteQuery({
      // The API's cursors lead forward only, so a page param lists every cursor up to its page.
      infiniteQueryOptions: {
        initialPageParam: [],
        maxPages: MAX_LIVE_PAGE_COUNT,
        getNextPageParam: (page, pages, cursors) =>
          page.next_cursor ? [...cursors, page.next_cursor] : undefined,
        getPreviousPageParam: (page, pages, cursors) =>
          cursors.length > 0 ? cursors.slice(0, -1) : undefined,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/bookings',
        params: { ...queryArg, limit: PAGE_SIZE, cursor: pageParam.at(-1) },
      }),
      // A feed that opens again starts at its first page.
      keepUnusedDataFor: 0,
      providesTags: ['Booking'],
    }),
    hasBookings: build.query({
      query: (scope) => ({ url: '/bookings', params: { scope, limit: 1 } }),
      transformResponse: ({ items }) => items.length > 0,
      providesTags: ['Booking'],
    }),
  }),
});
