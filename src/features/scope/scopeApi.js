import { baseApi } from '../../api/baseApi';
import { useOfflineCache } from '../offlineCache/useOfflineCache';

const { useListPropertiesQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listProperties: build.query({
      query: () => ({ url: '/properties' }),
      transformResponse: ({ items }) => items,
      providesTags: ['Property'],
    }),
  }),
});

/** `currentData` lists the member's properties with their units, archived ones included. */
export function usePropertiesQuery() {
  return useOfflineCache('properties', useListPropertiesQuery());
}
