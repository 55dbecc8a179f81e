import { baseApi } from '../../api/baseApi';
import { selectUser, userLoaded } from './sessionSlice';

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
      async onQueryStarted(_, { dispatch, getCacheEntry, getState, queryFulfilled }) {
        // The query's own result reports a failure.
        await queryFulfilled.catch(() => {});
        // The cache entry keeps its identity when nothing changed, which spares every screen a render.
        const { data: user, isSuccess } = getCacheEntry();
        if (isSuccess && user !== selectUser(getState())) dispatch(userLoaded(user));
      },
    }),
  }),
});

export const { useGetMeQuery } = sessionApi;
