import { baseApi } from '../../api/baseApi';

export const { useListGuestsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listGuests: build.query({
      query: (searchQuery) => ({ url: '/guests', params: { search_query: searchQuery } }),
      transformResponse: ({ items }) => items,
      providesTags: ['Booking'],
    }),
  }),
});
