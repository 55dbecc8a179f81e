import { baseApi } from '../../api/baseApi';
import { useOfflineCache } from '../offlineCache/useOfflineCache';
import { useScope } from '../scope/useScope';

const { useGetFrontDeskQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFrontDesk: build.query({
      query: (scope) => ({ url: '/bookings/frontdesk', params: { scope } }),
      providesTags: ['Booking', 'Block'],
    }),
  }),
});

/** Today's lists for the selected scope, from the device's cache until the server answers. */
export function useFrontDeskQuery() {
  const { scope } = useScope();
  return useOfflineCache(`frontDesk/${scope}`, useGetFrontDeskQuery(scope));
}
