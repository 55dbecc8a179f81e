import { bookingsApi } from '../bookings/bookingsApi';
import { listChangedFields, pickFields } from './bookingValues';

const { getBooking, saveBooking, transitionBooking } = bookingsApi.endpoints;
const OUTDATED_ERROR_CODES = ['stale_version', 'id_in_use'];

function listPatchFields(baseline, values) {
  const fields = listChangedFields(baseline, values).filter((field) => field !== 'status');
  if (baseline.status === 'cancelled') return fields.filter((field) => field === 'notes');
  return fields;
}

async function writeBooking(dispatch, { id, baseline, values }) {
  if (!baseline) return dispatch(saveBooking.initiate({ id, ...values })).unwrap();

  const changes = pickFields(values, listPatchFields(baseline, values));
  const booking = await dispatch(
    saveBooking.initiate({ id, version: baseline.version, ...changes }),
  ).unwrap();
  // An earlier attempt created it as pending, and PATCH does not take `status`.
  if (booking.status === 'pending' && values.status === 'confirmed')
    return dispatch(transitionBooking.initiate({ id, to_status: 'confirmed' })).unwrap();
  return booking;
}

/**
 * Creates the booking, or with a `baseline` (the booking as the form last read it) sends the `values` that
 * differ. Resolves with `{ savedBooking }`, or with `{ latestBooking }` and no write when someone else has
 * changed it. Rejects with an ApiError.
 *
 * `attempts` lists the values of earlier submissions. One whose response was lost may have been saved, and
 * is then updated rather than repeated or reported as someone else's change.
 */
export function submitBooking({ id, baseline, attempts, values }) {
  return async (dispatch) => {
    try {
      return { savedBooking: await writeBooking(dispatch, { id, baseline, values }) };
    } catch (error) {
      if (!OUTDATED_ERROR_CODES.includes(error.code)) throw error;
    }

    // A refetch that is already running would be reused, and may predate the change.
    await dispatch(bookingsApi.util.getRunningQueryThunk('getBooking', id));
    const latestBooking = await dispatch(
      getBooking.initiate(id, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    const isOwnChange = attempts.some((attempt) => listChangedFields(attempt, latestBooking).length === 0);
    if (!isOwnChange) return { latestBooking };
    return { savedBooking: await writeBooking(dispatch, { id, baseline: latestBooking, values }) };
  };
}
