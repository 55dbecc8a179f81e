import { baseApi } from '../../api/baseApi';

/**
 * Adds the requested range, and gives each unit its full block records, so that a unit holds all that its
 * timeline row needs.
 *
 * @param {import('../../api/baseApi').Schemas['CalendarResponse']} calendar
 */
function expandCalendar(calendar, meta, { startDate, endDate }) {
  const blocksById = new Map(calendar.blocks.map((block) => [block.id, block]));
  const units = calendar.units.map((unit) => ({
    ...unit,
    blocks: unit.blocks.flatMap(({ id }) => blocksById.get(id) ?? []),
  }));
  return { ...calendar, units, range: { startDate, endDate } };
}

const calendarApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCalendar: build.query({
      query: ({ scope, startDate, endDate }) => ({
        url: '/calendar',
        params: { scope, from: startDate, to: endDate },
      }),
      transformResponse: expandCalendar,
      providesTags: ['Booking', 'Block'],
    }),
  }),
});

export const { useGetCalendarQuery } = calendarApi;
