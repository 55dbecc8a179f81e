import { i18n } from '../locales/i18n';
import CURRENCY_SYMBOLS from './currencySymbols.json';
import { EMPTY_VALUE, formatNumber, localizeDecimal } from './numbers';

const COMPACT_SCALES = [
  { divisor: 1e12, key: 'trillion' },
  { divisor: 1e9, key: 'billion' },
  { divisor: 1e6, key: 'million' },
  { divisor: 1e3, key: 'thousand' },
];

/** The table holds CLDR's narrow symbols. Hermes ignores `currencyDisplay: 'narrowSymbol'` in Intl. */
export function getCurrencySymbol(currency) {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

function prependSymbol(numberText, currency) {
  const symbol = getCurrencySymbol(currency);
  return /[A-Za-z]$/.test(symbol) ? `${symbol}\u00A0${numberText}` : `${symbol}${numberText}`;
}

/**
 * Formats a decimal string. A whole amount has no decimals unless `showDecimals` is set.
 *
 * @param {string|null} amount
 * @param {{currency: string, currency_precision: number}} organisation
 */
export function formatMoney(amount, organisation, { showDecimals = false } = {}) {
  if (amount === null || amount === undefined) return EMPTY_VALUE;
  if (amount.startsWith('-')) return `−${formatMoney(amount.slice(1), organisation, { showDecimals })}`;

  const [integerDigits, fractionDigits = ''] = amount.split('.');
  const significantDigits = fractionDigits.replace(/0+$/, '');
  const shownDigits =
    significantDigits || showDecimals ? significantDigits.padEnd(organisation.currency_precision, '0') : '';
  return prependSymbol(localizeDecimal(`${integerDigits}.${shownDigits}`), organisation.currency);
}

/** Formats an approximate amount for a chart axis, such as "€2.5k". */
export function formatCompactMoney(value, organisation) {
  const scale = COMPACT_SCALES.find(({ divisor }) => value >= divisor);
  const numberText = scale
    ? i18n.t(`compactNumber.${scale.key}`, { value: formatNumber(value / scale.divisor, 1) })
    : formatNumber(value, 1);
  return prependSymbol(numberText, organisation.currency);
}
