import { skipToken } from '@reduxjs/toolkit/query';

import { baseApi } from '../../api/baseApi';
import { useOfflineCache } from '../offlineCache/useOfflineCache';
import { useScope } from '../scope/useScope';

const { useGetStatsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStats: build.query({
      query: (params) => ({ url: '/stats', params }),
      providesTags: ['Stats'],
    }),
  }),
});

/**
 * The selected scope's figures for `period`. Skipped when the member cannot read that scope's analytics.
 *
 * @returns {{currentData?: import('../../api/baseApi').Schemas['Stats']}}
 */
export function useStatsQuery(period) {
  const { scope, canReadAnalytics } = useScope();
  const query = useGetStatsQuery(canReadAnalytics ? { scope, period } : skipToken);
  return useOfflineCache(canReadAnalytics ? `stats/${scope}/${period}` : null, query);
}
