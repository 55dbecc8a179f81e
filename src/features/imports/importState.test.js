import {
  applyReport,
  countImportedRows,
  createImportState,
  findOpenStep,
  findPreviousStep,
} from './importState';

function buildReport(values) {
  return { missing_columns: [], questions: [], unknown_statuses: [], unmatched_units: [], ...values };
}

function applyReports(...reports) {
  const applyValues = (state, values) => applyReport(state, { report: buildReport(values), options: {} });
  return reports.reduce(applyValues, createImportState({}));
}

const DATE_QUESTION = { questions: [{ code: 'date_order' }] };
const UNIT_QUESTION = { unmatched_units: [{ source_name: 'Loft' }] };

test('units are asked about last', () => {
  expect(findOpenStep(applyReports({ ...UNIT_QUESTION, ...DATE_QUESTION }))).toBe('date_order');
});

test('a declined question is not asked again', () => {
  const report = buildReport({ questions: [{ code: 'phone_country' }] });
  expect(findOpenStep({ report, options: { phone_country: null } })).toBe('review');
});

test('an answered question is kept', () => {
  expect(applyReports(DATE_QUESTION, {}).questions).toEqual(DATE_QUESTION.questions);
});

test('Back leads to the previous question', () => {
  expect(findPreviousStep(applyReports(DATE_QUESTION, UNIT_QUESTION), 'units')).toBe('date_order');
});

test('Back leads to the preview once every question is answered', () => {
  expect(findPreviousStep(applyReports(DATE_QUESTION, UNIT_QUESTION, {}), 'units')).toBe('review');
});

test('rows that an earlier attempt saved count as imported', () => {
  const state = { report: { duplicate_count: 2 }, result: { imported_count: 0, duplicate_count: 142 } };
  expect(countImportedRows(state)).toBe(140);
});
