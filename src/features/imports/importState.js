/** Steps that each set the option of the same name from a report's `questions`. */
export const QUESTION_STEPS = ['date_order', 'decimal_separator', 'allow_missing_amount', 'phone_country'];

export function createImportState(document) {
  return {
    document,
    options: {},
    report: null,
    result: null,
    reportCount: 0,
    askedSteps: [],
    questions: [],
    listings: [],
    unitAnswer: { choices: [], destination: null },
  };
}

/** The first step that still needs the owner. */
export function findOpenStep({ options, report, result }) {
  if (result) return 'result';
  if (!report) return 'file';
  if (report.missing_columns.length > 0) return 'columns';
  // A declined `phone_country` is null, and the server goes on asking it.
  const question = report.questions.find(({ code }) => !(code in options));
  if (question) return question.code;
  if (report.unknown_statuses.length > 0) return 'statuses';
  return report.unmatched_units.length > 0 ? 'units' : 'review';
}

function mergeByKey(items, newItems, key) {
  return [...new Map([...items, ...newItems].map((item) => [item[key], item])).values()];
}

/** Keeps what each report asked: later ones omit it, and changing an answer shows the question again. */
export function applyReport(state, { report, options, answeredStep }) {
  const steps = new Set([...state.askedSteps, answeredStep, findOpenStep({ options, report })]);
  return {
    ...state,
    options,
    report,
    reportCount: state.reportCount + 1,
    askedSteps: [...steps].filter((step) => step && step !== 'review'),
    questions: mergeByKey(state.questions, report.questions, 'code'),
    listings: mergeByKey(state.listings, report.unmatched_units, 'source_name'),
  };
}

/** Where Back leads from `step`, or undefined at the first question. */
export function findPreviousStep(state, step) {
  const openStep = findOpenStep(state);
  const index = state.askedSteps.indexOf(step);
  if (openStep === 'review' || index === -1) return openStep;
  return state.askedSteps[index - 1];
}

/** A retry reports as duplicates the rows that an attempt without a response had saved. */
export function countImportedRows({ report, result }) {
  return result.imported_count + Math.max(result.duplicate_count - report.duplicate_count, 0);
}
