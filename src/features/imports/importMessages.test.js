import openApi from '../../../server/openapi.json';
import { i18n } from '../../locales/i18n';
import { describeNotice, describeRefusal, describeUploadError } from './importMessages';

const { ImportField, ImportNotice, ImportQuestion } = openApi.components.schemas;

function listUntranslated(codes, getKey) {
  return codes.filter((code) => !i18n.exists(`imports:${getKey(code)}`, { count: 2 }));
}

test.each([
  ['field', ImportField.enum, (code) => `fields.${code}`],
  ['notice', ImportNotice.properties.code.enum, (code) => `notices.${code}`],
  ['question', ImportQuestion.properties.code.enum, (code) => `questions.${code}.title`],
])('every %s of the server has a text', (kind, codes, getKey) => {
  expect(listUntranslated(codes, getKey)).toEqual([]);
});

test.each([
  [{ field: 'adults', code: 'greater_than_equal' }, 'A booking needs at least one adult.'],
  [
    { field: 'check_in', code: 'invalid_date', value: 'soon' },
    "Check-in isn't a date that we can read: “soon”.",
  ],
  [{ field: 'notes', code: 'future_code', value: 'x' }, "Notes can't be read: “x”."],
])('the refusal %j is described', (row, expected) => {
  expect(describeRefusal(row, 'EUR')).toBe(expected);
});

test('an overlap names the existing booking', () => {
  const conflict = {
    type: 'booking',
    guest_name: 'Marta Ruiz',
    unit_name: 'Loft',
    start_date: '2027-01-12',
    end_date: '2027-01-15',
  };
  expect(describeRefusal({ code: 'overlap', conflict })).toBe(
    'Loft is booked by Marta Ruiz, 12–\u206015\u00a0Jan.',
  );
});

test('a notice lists its first rows and counts the rest', () => {
  const notice = { code: 'rows_ignored', row_count: 1205, row_numbers: [2, 3, 4, 5, 6, 7] };
  expect(describeNotice(notice, {})).toContain('2, 3, 4, 5, 6 and 1,200 more');
});

test('a 413 is described as a file over the limit', () => {
  expect(describeUploadError({ status: 413, code: 'unknown' })).toContain('more than 10 MB');
});
