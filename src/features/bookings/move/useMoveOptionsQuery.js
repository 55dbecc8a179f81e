import { baseApi } from '../../../api/baseApi';
import { addDays, countNights } from '../../../utils/dates';
import { useToday } from '../../session/sessionHooks';
import { getMoveDates, listMoveOptions } from './moveOptions';

const MAX_CALENDAR_NIGHT_COUNT = 100;

/** Availability decides which units are free for every night. The calendar names who holds the others. */
async function fetchMoveUnits({ bookingId, scope, from, to }, api, extraOptions, sendRequest) {
  const calendarEnd = addDays(from, Math.min(countNights(from, to), MAX_CALENDAR_NIGHT_COUNT));
  const [availability, calendar] = await Promise.all([
    sendRequest({ url: '/availability', params: { scope, from, to, exclude_booking_id: bookingId } }),
    sendRequest({ url: '/calendar', params: { scope, from, to: calendarEnd } }),
  ]);
  const error = availability.error ?? calendar.error;
  return error
    ? { error }
    : { data: { freeUnits: availability.data.items, calendarUnits: calendar.data.units } };
}

const { useGetMoveUnitsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMoveUnits: build.query({ queryFn: fetchMoveUnits, providesTags: ['Booking', 'Block'] }),
  }),
});

/** A query result whose `currentData` is the list of `listMoveOptions`. */
export function useMoveOptionsQuery(booking) {
  const dates = getMoveDates(booking, useToday());
  const query = useGetMoveUnitsQuery({ bookingId: booking.id, scope: booking.property_id, ...dates });
  const units = query.currentData;
  return { ...query, currentData: units && listMoveOptions({ booking, dates, ...units }) };
}
