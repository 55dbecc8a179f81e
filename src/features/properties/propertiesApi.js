import { baseApi, PROPERTY_TAGS } from '../../api/baseApi';

// Properties and their units are read with `usePropertiesQuery`.
export const {
  useAddPropertyMutation,
  useEditPropertyMutation,
  useDeletePropertyMutation,
  useCreateUnitsMutation,
  useUpdateUnitMutation,
  useDeleteUnitMutation,
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    addProperty: build.mutation({
      /** @param {import('../../api/baseApi').Schemas['PropertyCreate']} data */
      query: (data) => ({ url: '/properties', method: 'POST', data }),
      invalidatesTags: PROPERTY_TAGS,
    }),
    editProperty: build.mutation({
      query: ({ id, ...data }) => ({ url: `/properties/${id}`, method: 'PATCH', data }),
      invalidatesTags: PROPERTY_TAGS,
    }),
    deleteProperty: build.mutation({
      query: (id) => ({ url: `/properties/${id}`, method: 'DELETE' }),
      invalidatesTags: [...PROPERTY_TAGS, 'Member'],
    }),
    createUnits: build.mutation({
      /** @param {import('../../api/baseApi').Schemas['UnitBatchCreate']} data */
      query: (data) => ({ url: '/units/batch', method: 'POST', data }),
      transformResponse: ({ items }) => items,
      invalidatesTags: PROPERTY_TAGS,
    }),
    updateUnit: build.mutation({
      query: ({ id, ...data }) => ({ url: `/units/${id}`, method: 'PATCH', data }),
      invalidatesTags: PROPERTY_TAGS,
    }),
    deleteUnit: build.mutation({
      query: (id) => ({ url: `/units/${id}`, method: 'DELETE' }),
      invalidatesTags: PROPERTY_TAGS,
    }),
    createCalendarFeed: build.mutation({
      query: (unitId) => ({ url: `/units/${unitId}/calendar-feed`, method: 'POST' }),
      invalidatesTags: ['Property'],
    }),
    revokeCalendarFeed: build.mutation({
      query: (unitId) => ({ url: `/units/${unitId}/calendar-feed`, method: 'DELETE' }),
      invalidatesTags: ['Property'],
    }),
  }),
});
