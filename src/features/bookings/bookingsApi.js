import { baseApi, INVENTORY_TAGS } from '../../api/baseApi';

/** @typedef {import('../../api/baseApi').Schemas['BookingSummary']} Booking */

function createCommand(build, command) {
  return build.mutation({
    query: ({ id, ...data }) => ({ url: `/bookings/${id}/${command}`, method: 'POST', data }),
    invalidatesTags: INVENTORY_TAGS,
  });
}

export const bookingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBooking: build.query({
      query: (id) => ({ url: `/bookings/${id}` }),
      providesTags: ['Booking'],
    }),
    getAvailability: build.query({
      query: (params) => ({ url: '/availability', params }),
      transformResponse: (response) => response.items,
      providesTags: ['Booking', 'Block'],
    }),
    // Only an existing booking has a version, so its presence selects between an edit and a create.
    saveBooking: build.mutation({
      query: ({ id, ...values }) =>
        values.version
          ? { url: `/bookings/${id}`, method: 'PATCH', data: values }
          : { url: '/bookings', method: 'POST', data: { id, ...values } },
      invalidatesTags: INVENTORY_TAGS,
    }),
    transitionBooking: createCommand(build, 'transition'),
    undoTransition: createCommand(build, 'undo'),
    moveBooking: createCommand(build, 'move'),
    deleteBooking: build.mutation({
      query: (id) => ({ url: `/bookings/${id}`, method: 'DELETE' }),
      invalidatesTags: INVENTORY_TAGS,
    }),
  }),
});

export const {
  useGetBookingQuery,
  useGetAvailabilityQuery,
  useSaveBookingMutation,
  useTransitionBookingMutation,
  useUndoTransitionMutation,
  useMoveBookingMutation,
  useDeleteBookingMutation,
} = bookingsApi;
