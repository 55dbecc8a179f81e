import { getLocales } from 'expo-localization';

export const EMPTY_VALUE = '—';

let deviceSeparators;

/** Returns the device's number separators. They are read once, because lists format many numbers. */
export function getNumberSeparators() {
  if (!deviceSeparators) {
    const [{ decimalSeparator, digitGroupingSeparator }] = getLocales();
    deviceSeparators = { decimal: decimalSeparator ?? '.', grouping: digitGroupingSeparator ?? ',' };
  }
  return deviceSeparators;
}

/** Applies the separators to a decimal string such as "1234.50", without converting it to a float. */
export function localizeDecimal(decimalText, separators = getNumberSeparators()) {
  const [integerDigits, fractionDigits] = decimalText.split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, separators.grouping);
  return fractionDigits ? `${groupedDigits}${separators.decimal}${fractionDigits}` : groupedDigits;
}

export function formatNumber(value, maxDecimalCount = 0) {
  if (value === null || value === undefined) return EMPTY_VALUE;
  return localizeDecimal(String(Number(Number(value).toFixed(maxDecimalCount))));
}

export function formatPercent(ratio, maxDecimalCount = 0) {
  if (ratio === null || ratio === undefined) return EMPTY_VALUE;
  // toPrecision removes the binary error of the product: 0.285 * 100 is 28.499999999999996.
  return `${formatNumber((ratio * 100).toPrecision(12), maxDecimalCount)}%`;
}

export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}
