import { getNumberSeparators } from './numbers';

// The server stores amounts as numeric(15,3).
const MAX_INTEGER_DIGIT_COUNT = 12;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:([.,])(?:\d{2,3}\1)*\d{3})$/;

function toMinorUnits(amount, precision) {
  const [integerDigits, fractionDigits = ''] = amount.split('.');
  return BigInt(integerDigits + fractionDigits.padEnd(precision, '0').slice(0, precision));
}

function fromMinorUnits(minorUnits, precision) {
  const digits = String(minorUnits).padStart(precision + 1, '0');
  return precision === 0 ? digits : `${digits.slice(0, -precision)}.${digits.slice(-precision)}`;
}

/** Returns the total of a shorter or longer stay at the same nightly rate, rounded half up once. */
export function prorateAmount(amount, { fromNightCount, toNightCount, precision }) {
  const numerator = toMinorUnits(amount, precision) * BigInt(toNightCount);
  const denominator = BigInt(fromNightCount);
  return fromMinorUnits((2n * numerator + denominator) / (2n * denominator), precision);
}

function splitTypedAmount(text, separators) {
  const isGroupedInteger = GROUPED_INTEGER_PATTERN.test(text);
  const hasOneDecimalKey = text.split(separators.decimal).length === 2;
  if (isGroupedInteger && !hasOneDecimalKey) return [text, ''];
  const [, integerText = text, fractionDigits = ''] = text.match(/^(.*)[.,](\d*)$/) ?? [];
  return [integerText, fractionDigits];
}

/**
 * Converts typed text to a decimal string with `precision` decimals. Returns null for text that is
 * not an amount, or that has more decimals than `precision`.
 *
 * The device's decimal separator is always decimal. The other one groups thousands where it can
 * ("1,500" on an English device) and is decimal otherwise ("12,5").
 */
export function parseAmount(text, precision, separators = getNumberSeparators()) {
  const compactText = text.replace(/[\s'’]/g, '');
  if (!/\d/.test(compactText)) return null;

  const [integerText, fractionDigits] = splitTypedAmount(compactText, separators);
  const decimalSeparator = compactText[integerText.length];
  const isValidInteger = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!isValidInteger || (decimalSeparator && integerText.includes(decimalSeparator))) return null;

  const integerDigits = integerText.replace(/[.,]/g, '') || '0';
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return null;
  if (/[1-9]/.test(fractionDigits.slice(precision))) return null;
  // "750.000" may be digit grouping, so dropping its excess zeros could divide the amount by 1000.
  if (fractionDigits.length > precision && GROUPED_INTEGER_PATTERN.test(compactText)) return null;
  return fromMinorUnits(toMinorUnits(`${integerDigits}.${fractionDigits}`, precision), precision);
}

/** Converts a decimal string to the text that an amount field starts with. */
export function formatAmountInput(amount, separators = getNumberSeparators()) {
  return amount.replace(/\.0*$/, '').replace('.', separators.decimal);
}
