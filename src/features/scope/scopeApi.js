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

/**
 * The member's properties with their units, archived ones included.
 *
 * @returns {{ currentData?: import('../../api/baseApi').Schemas['PropertyResponse'][] }}
 */
export function usePropertiesQuery(queryOptions) {
  return useOfflineCache('properties', useListPropertiesQuery(undefined, queryOptions));
}
