import { useIsOffline } from '../../connectivity/connectivityHooks';
import { useCachedResponses } from '../../offlineCache/useOfflineCache';
import { useGetBookingQuery } from '../bookingsApi';

/** The bookings of a cached feed or front desk response. Other responses have none. */
function listBookings({ pages, arrivals, in_house: inHouse, tomorrow_arrivals: tomorrowArrivals }) {
  if (pages) return pages.flatMap(({ items }) => items);
  return arrivals ? [...arrivals, ...inHouse, ...tomorrowArrivals] : [];
}

/**
 * Loads a booking's detail. Offline, a booking that was never loaded is taken from the newest cached list
 * that has it, and then has no `events` or `segments`.
 */
export function useBookingOverviewQuery(bookingId) {
  const query = useGetBookingQuery(bookingId);
  const isOffline = useIsOffline();
  const cachedResponses = useCachedResponses();
  if (query.currentData || !isOffline) return query;

  for (const { data, updatedAt } of cachedResponses) {
    const booking = listBookings(data).find(({ id }) => id === bookingId);
    if (booking) return { ...query, currentData: booking, fulfilledTimeStamp: updatedAt };
  }
  return query;
}
