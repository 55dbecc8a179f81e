import { baseApi } from '../../api/baseApi';
import { useOfflineCache } from '../offlineCache/useOfflineCache';
import { useScope } from '../scope/useScope';

const { useGetPerformanceQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPerformance: build.query({
      query: (params) => ({ url: '/stats/performance', params }),
      providesTags: ['Stats'],
    }),
  }),
});

/** @returns {{currentData?: import('../../api/baseApi').Schemas['Performance']}} */
export function usePerformanceQuery(period) {
  const { scope } = useScope();
  return useOfflineCache(`performance/${scope}/${period}`, useGetPerformanceQuery({ scope, period }));
}
