import { listRegionOptions } from '../../../components';
import { i18n } from '../../../locales/i18n';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/money';

const t = i18n.getFixedT(null, 'imports');

// A file that mixes both orders can have an example that is valid in only one.
function listDateOrders({ question: { readings } }) {
  return ['dmy', 'mdy'].map((order) => ({
    value: order,
    label: readings[order] ? formatDate(readings[order], 'full') : t('questions.date_order.impossible'),
    description: t(`questions.date_order.${order}`),
  }));
}

function listDecimalSeparators({ question: { readings }, organisation }) {
  return Object.entries({ '.': 'point', ',': 'comma' }).map(([separator, name]) => ({
    value: separator,
    label: formatMoney(readings[separator], organisation, { showDecimals: true }),
    description: t(`questions.decimal_separator.${name}`),
  }));
}

function listAmountPolicies({ organisation }) {
  const zero = formatMoney('0', organisation);
  return [true, false].map((isAllowed) => ({
    value: isAllowed,
    label: t(`questions.allow_missing_amount.${isAllowed}.label`, { zero }),
    description: t(`questions.allow_missing_amount.${isAllowed}.description`),
  }));
}

const OPTION_BUILDERS = {
  date_order: listDateOrders,
  decimal_separator: listDecimalSeparators,
  allow_missing_amount: listAmountPolicies,
  phone_country: () => [{ value: null, label: t('questions.phone_country.none') }, ...listRegionOptions(t)],
  sheet_name: ({ report }) => report.sheet_names.map((name) => ({ value: name, label: name })),
};

/** The possible values of the import option `code`, as `{ value, label, description }`. */
export function listAnswerOptions(code, { questions, report }, organisation) {
  const question = questions.find((candidate) => candidate.code === code);
  return OPTION_BUILDERS[code]({ question, report, organisation });
}
