import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errorMessages';
import { displayToast } from '../../../components';
import { playSuccessHaptic } from '../../../utils/haptics';
import {
  useDeleteBookingMutation,
  useTransitionBookingMutation,
  useUndoTransitionMutation,
} from '../bookingsApi';
import { openConflict } from '../ConflictNotice';
import { TRANSITIONS } from './actionRules';

/** Each write reports its success in a toast, and rejects with an `ApiError` for `displayError`. */
export function useBookingWrites() {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const [transitionBooking] = useTransitionBookingMutation();
  const [undoTransition] = useUndoTransitionMutation();
  const [deleteBooking] = useDeleteBookingMutation();

  function displayError(error) {
    displayToast({
      type: 'error',
      message: getErrorMessage(error),
      actionLabel: error.conflict && t('common:actions.view'),
      onAction: () => openConflict(navigation, error.conflict),
    });
  }

  async function undoLastTransition({ id, version }) {
    const { guest_name: name, status } = await undoTransition({ id, version }).unwrap();
    displayToast({ message: t(`results.undo.${status}`, { name }) });
  }

  async function applyTransition(action, { id }, values) {
    const booking = await transitionBooking({ id, ...TRANSITIONS[action], ...values }).unwrap();
    playSuccessHaptic();
    displayToast({
      message: t(`results.${action}`, { name: booking.guest_name }),
      actionLabel: t('common:actions.undo'),
      onAction: () => undoLastTransition(booking).catch(displayError),
    });
  }

  async function deletePendingBooking({ id, guest_name: name }) {
    await deleteBooking(id).unwrap();
    displayToast({ message: t('results.delete', { name }) });
  }

  return { applyTransition, undoLastTransition, deletePendingBooking, displayError };
}
