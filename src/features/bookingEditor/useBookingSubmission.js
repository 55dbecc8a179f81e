import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { setFormErrors } from '../../api/errorMessages';
import { useDraftState } from '../drafts/draftHooks';
import { useOrganisation } from '../session/sessionHooks';
import { listChangedFields, rebaseFormValues, toBookingValues } from './bookingValues';
import { submitBooking } from './submitBooking';

/**
 * Saves `form`. `baseline` is the booking that the form's edits apply to, and is undefined for a new one.
 * A refusal is in `conflictError`, in `concurrentEdit` or in the form's errors.
 */
export function useBookingSubmission({ form, booking, onSaved, onRefused }) {
  const dispatch = useDispatch();
  const { currency_precision: precision } = useOrganisation();
  const [baseline, setBaseline] = useDraftState('baseline', booking);
  const [attempts, setAttempts] = useDraftState('attempts', []);
  const [conflictError, setConflictError] = useState(null);
  const [concurrentEdit, setConcurrentEdit] = useState(null);

  function rebaseForm(values, latestBooking) {
    const originalValues = baseline ?? attempts[0] ?? values;
    const editedFields = listChangedFields(originalValues, values);
    form.reset(rebaseFormValues(form.getValues(), editedFields, latestBooking), { keepDefaultValues: true });
    setBaseline(latestBooking);
    setAttempts([]);
    setConcurrentEdit({
      booking: latestBooking,
      changedFields: listChangedFields(originalValues, latestBooking),
      replacedFields: listChangedFields(latestBooking, values).filter((field) =>
        editedFields.includes(field),
      ),
    });
    onRefused();
  }

  function showError(error) {
    if (error.conflict) setConflictError(error);
    else setFormErrors(form, error);
    onRefused(error);
  }

  async function submitValues(formValues) {
    const values = toBookingValues(formValues, { precision, savedPhone: baseline?.guest_phone });
    setAttempts([...attempts, values]);
    setConflictError(null);
    try {
      const result = await dispatch(submitBooking({ id: formValues.id, baseline, attempts, values }));
      if (result.savedBooking) onSaved(result.savedBooking, values);
      else rebaseForm(values, result.latestBooking);
    } catch (error) {
      showError(error);
    }
  }

  return {
    baseline,
    conflictError,
    concurrentEdit,
    submitValues,
    clearConflict: () => setConflictError(null),
  };
}
