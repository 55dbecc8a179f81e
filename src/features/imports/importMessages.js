import { getErrorMessage } from '../../api/errorMessages';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'imports');
const MAX_LISTED_ROW_COUNT = 5;

/** @param {import('../../api/apiError').ApiError} error */
export function describeUploadError(error) {
  const [fieldCode] = error.status === 413 ? ['file_too_large'] : Object.values(error.fields ?? {});
  return t(`fileErrors.${fieldCode}`, { defaultValue: getErrorMessage(error) });
}

/** @param {import('../../api/baseApi').Schemas['RefusedRow']} row */
export function describeRefusal({ code, field, value, conflict, conflicting_row_number }, currency) {
  if (conflict) return getErrorMessage({ code, conflict });
  const keys = [`refusals.${field}.${code}`, `refusals.codes.${code}`, 'refusals.codes.invalid'];
  return t(keys, {
    context: conflicting_row_number ? 'row' : undefined,
    field: t([`fields.${field}`, 'fields.unknown']),
    value: value ?? '',
    rowNumber: conflicting_row_number,
    currency,
  });
}

/** @param {import('../../api/baseApi').Schemas['ImportNotice']} notice */
export function describeNotice({ code, row_count, row_numbers }, { currency, sheetName }) {
  const listedNumbers = row_numbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  const rows =
    row_count > MAX_LISTED_ROW_COUNT
      ? t('rowList.truncated', { listedNumbers, count: row_count - MAX_LISTED_ROW_COUNT })
      : t('rowList.complete', { listedNumbers, count: row_count });
  return t(`notices.${code}`, { count: row_count, rows, currency, sheetName });
}
