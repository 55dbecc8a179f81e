import { baseApi } from '../../api/baseApi';
import { getMonth, getYear } from '../../utils/dates';
import { useOfflineCache } from '../offlineCache/useOfflineCache';
import { useScope } from '../scope/useScope';
import { useToday } from '../session/sessionHooks';

const { useGetDailyRevenueQuery, useGetMonthlyRevenueQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDailyRevenue: build.query({
      query: (params) => ({ url: '/revenue/daily', params }),
      providesTags: ['Stats'],
    }),
    getMonthlyRevenue: build.query({
      query: (params) => ({ url: '/revenue/monthly', params }),
      providesTags: ['Stats'],
    }),
  }),
});

// Only the current month and year are stored, so that paging through history evicts no front desk list.

/** @returns {{currentData?: import('../../api/baseApi').Schemas['DailyRevenue']}} */
export function useDailyRevenueQuery(month) {
  const { scope } = useScope();
  const cacheKey = month === getMonth(useToday()) ? `revenue/${scope}/${month}` : null;
  return useOfflineCache(cacheKey, useGetDailyRevenueQuery({ scope, month }));
}

/** @returns {{currentData?: import('../../api/baseApi').Schemas['MonthlyRevenue']}} */
export function useMonthlyRevenueQuery(year) {
  const { scope } = useScope();
  const cacheKey = year === getYear(useToday()) ? `revenue/${scope}/${year}` : null;
  return useOfflineCache(cacheKey, useGetMonthlyRevenueQuery({ scope, year }));
}
