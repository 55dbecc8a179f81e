import { formatCompactMoney, formatMoney } from './money';

const EUR = { currency: 'EUR', currency_precision: 2 };
const IDR = { currency: 'IDR', currency_precision: 2 };
const JPY = { currency: 'JPY', currency_precision: 0 };
const KWD = { currency: 'KWD', currency_precision: 3 };

test.each([
  ['2840.00', EUR, '€2,840'],
  ['1234.50', EUR, '€1,234.50'],
  ['-5.00', EUR, '−€5'],
  ['10000', JPY, '¥10,000'],
  ['1500000.00', IDR, 'Rp\u00A01,500,000'],
  ['1234567.89', IDR, 'Rp\u00A01,234,567.89'],
  ['9007199254740.993', KWD, 'KWD\u00A09,007,199,254,740.993'],
])('formatMoney formats %s in %j as %s', (amount, organisation, expected) => {
  expect(formatMoney(amount, organisation)).toBe(expected);
});

test('formatMoney shows the decimals of a whole amount on request', () => {
  expect(formatMoney('885.00', EUR, { showDecimals: true })).toBe('€885.00');
});

test('formatMoney shows a dash for an undefined ratio', () => {
  expect(formatMoney(null, EUR)).toBe('—');
});

test.each([
  [0, '€0'],
  [2500, '€2.5k'],
  [4e6, '€4M'],
  [15e9, '€15B'],
])('formatCompactMoney formats %d as %s', (value, expected) => {
  expect(formatCompactMoney(value, EUR)).toBe(expected);
});
