import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components';
import { ROUTES } from '../../../navigation/routes';
import { useGuestCall } from '../../calls/useGuestCall';
import { useDraftState } from '../../drafts/draftHooks';
import { useToday } from '../../session/sessionHooks';
import { useOpenBooking } from '../useOpenBooking';
import { countStayedNights } from './actionRules';
import { EarlyCheckOutSheet } from './EarlyCheckOutSheet';
import { ExtendSheet } from './ExtendSheet';
import { useBookingWrites } from './useBookingWrites';
import { usePendingActions } from './usePendingActions';

const SHEETS = { check_out: EarlyCheckOutSheet, extend: ExtendSheet };
const COPIED_FIELDS = [
  'guest_name',
  'guest_phone',
  'guest_email',
  'check_in',
  'check_out',
  'property_id',
  'channel',
];

function copyGuestAndDates(booking) {
  return Object.fromEntries(COPIED_FIELDS.map((field) => [field, booking[field] ?? '']));
}

/** Returns a function with a constant identity that calls the latest `callback`. */
function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}

/**
 * Everything that a member can do with a booking. `runAction(action, booking)` keeps its identity, so
 * memoised rows can take it. Render `actionOverlays` once in the screen.
 */
export function useBookingActions({ onDeleted } = {}) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const openBooking = useOpenBooking();
  const today = useToday();
  const { callGuest, callDialog } = useGuestCall();
  const { confirm, confirmDialog } = useConfirm();
  const [sheet, setSheet] = useDraftState('bookingSheet', null);
  const { pendingActions, trackAction, isDoubleTap } = usePendingActions();
  const { applyTransition, undoLastTransition, deletePendingBooking, displayError } = useBookingWrites();

  function confirmAction(action, { guest_name: name }) {
    return confirm({
      title: t(`dialogs.${action}.title`),
      message: t(`dialogs.${action}.message`, { name }),
      confirmLabel: t(`actions.${action}`),
      cancelLabel: t('dialogs.keep'),
      destructive: true,
    });
  }

  function sendWrite(action, booking) {
    if (action === 'undo') return undoLastTransition(booking);
    if (action === 'delete') return deletePendingBooking(booking).then(onDeleted);
    return applyTransition(action, booking);
  }

  async function runWrite(action, booking) {
    if (isDoubleTap() || pendingActions[booking.id]) return;
    const isEarlyCheckOut = action === 'check_out' && countStayedNights(booking, today) < booking.night_count;
    if (isEarlyCheckOut || action === 'extend') {
      setSheet({ action, booking });
      return;
    }
    const isDestructive = action === 'cancel' || action === 'delete';
    if (isDestructive && !(await confirmAction(action, booking))) return;
    await trackAction(action, booking.id, sendWrite(action, booking).catch(displayError));
  }

  const runAction = useStableCallback((action, booking) => {
    switch (action) {
      case 'call':
        return callGuest(booking.guest_phone);
      case 'open':
        return openBooking(booking);
      case 'edit':
      case 'edit_notes':
        return navigation.navigate(ROUTES.bookingEditor, { bookingId: booking.id });
      case 'book_another':
        return navigation.navigate(ROUTES.bookingEditor, { initialValues: copyGuestAndDates(booking) });
      case 'move':
        return navigation.navigate(ROUTES.bookingMove, { bookingId: booking.id });
      default:
        return runWrite(action, booking);
    }
  });

  function finishSheet() {
    setSheet(null);
    trackAction(sheet.action, sheet.booking.id);
  }

  const Sheet = SHEETS[sheet?.action];
  const actionOverlays = (
    <>
      {callDialog}
      {confirmDialog}
      {Sheet ? (
        <Sheet initialBooking={sheet.booking} onSaved={finishSheet} onClose={() => setSheet(null)} />
      ) : null}
    </>
  );

  return { runAction, pendingActions, actionOverlays };
}
