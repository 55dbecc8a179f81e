import { ALL_TAGS, baseApi } from '../../api/baseApi';

// A loaded list stays valid. The tag makes a failed one load again when the app reconnects.
const createLookupQuery = (url) => ({
  query: () => ({ url }),
  transformResponse: ({ items }) => items,
  providesTags: (items) => (items ? [] : ['Me']),
});

export const {
  useListCurrenciesQuery,
  useListTimezonesQuery,
  useCreateOrganisationMutation,
  useUpdateOrganisationMutation,
  useLeaveOrganisationMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCurrencies: build.query(createLookupQuery('/currencies')),
    listTimezones: build.query(createLookupQuery('/timezones')),
    createOrganisation: build.mutation({
      /** @param {import('../../api/baseApi').Schemas['OrgCreate']} data */
      query: (data) => ({ url: '/orgs', method: 'POST', data }),
    }),
    updateOrganisation: build.mutation({
      query: ({ id, ...data }) => ({ url: `/orgs/${id}`, method: 'PATCH', data }),
      invalidatesTags: ALL_TAGS,
    }),
    leaveOrganisation: build.mutation({
      query: (id) => ({ url: `/orgs/${id}/leave`, method: 'POST' }),
      invalidatesTags: ['Me'],
    }),
  }),
});
