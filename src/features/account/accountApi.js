import { baseApi } from '../../api/baseApi';
import { statementSubscriptionChanged } from '../session/sessionSlice';

export const {
  useUpdateProfileMutation,
  useSetStatementSubscriptionMutation,
  useGetDeletionPlanQuery,
  useDeleteAccountMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      invalidatesTags: ['Me', 'Member'],
    }),
    setStatementSubscription: build.mutation({
      query: (enabled) => ({ url: '/statements/subscription', method: 'PUT', data: { enabled } }),
      invalidatesTags: ['Me'],
      // The switch would otherwise show its old value until GET /me answers. Its row reports a failure.
      onQueryStarted: (enabled, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => dispatch(statementSubscriptionChanged(enabled)),
          () => {},
        ),
    }),
    getDeletionPlan: build.query({
      query: () => ({ url: '/me/deletion-plan' }),
      providesTags: ['Me', 'Member'],
      keepUnusedDataFor: 0,
    }),
    deleteAccount: build.mutation({
      query: (data) => ({ url: '/me', method: 'DELETE', data }),
      // A refusal means that the plan on screen is out of date.
      invalidatesTags: (_, error) => (error ? ['Me'] : []),
    }),
  }),
});
