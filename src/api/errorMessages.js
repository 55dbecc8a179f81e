import { get } from 'react-hook-form';

import { i18n } from '../locales/i18n';
import { formatDateRange } from '../utils/dateFormats';
import { preventWrapping } from '../utils/text';

const t = i18n.getFixedT(null, 'errors');

// The context selects `<code>_booking` or `<code>_block` where errors.json has both.
function getConflictValues({ type, guest_name, unit_name, reason, start_date, end_date }) {
  return {
    context: type,
    guestName: guest_name,
    unitName: unit_name,
    reason: reason && t(`common:blockReason.${reason}`).toLowerCase(),
    dates: preventWrapping(formatDateRange(start_date, end_date)),
  };
}

function getFieldMessage(field, code) {
  return t([`fields.${field}.${code}`, `fieldCodes.${code}`, 'fieldCodes.invalid']);
}

/**
 * The user's wording of an error, from locales/en/errors.json.
 *
 * @param {import('./apiError').ApiError} error
 */
export function getErrorMessage({ code, status, fields, conflict }) {
  const [firstFieldError] = Object.entries(fields ?? {});
  if (firstFieldError) return getFieldMessage(...firstFieldError);
  return t([`codes.${code}`, `statuses.${status}`, 'codes.unknown'], conflict && getConflictValues(conflict));
}

/**
 * Shows a failed save on a react-hook-form form: beside each field that the form has, and otherwise in
 * `formState.errors.root.server.message`.
 *
 * @param {import('./apiError').ApiError} error
 */
export function setFormErrors(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([field]) => get(form.getValues(), field) !== undefined,
  );
  fieldErrors.forEach(([field, code], index) =>
    form.setError(field, { type: code, message: getFieldMessage(field, code) }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0)
    form.setError('root.server', { type: error.code, message: getErrorMessage(error) });
}
