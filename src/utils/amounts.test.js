import { formatAmountInput, parseAmount, prorateAmount } from './amounts';

const ENGLISH = { decimal: '.', grouping: ',' };
const GERMAN = { decimal: ',', grouping: '.' };

describe('parseAmount', () => {
  test.each([
    ['590', '590.00'],
    ['1234.5', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1,500', '1500.00'],
    ['12,5', '12.50'],
    ['12,34,567', '1234567.00'],
    ['.5', '0.50'],
    ['12.', '12.00'],
    ['0', '0.00'],
    ['1.234,56', '1234.56'],
  ])('reads %s as %s on an English device', (text, expected) => {
    expect(parseAmount(text, 2, ENGLISH)).toBe(expected);
  });

  test.each([
    ['1234,50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1 234,50', '1234.50'],
    ['1.500', '1500.00'],
    ['12.750.000.000', '12750000000.00'],
  ])('reads %s as %s on a German device', (text, expected) => {
    expect(parseAmount(text, 2, GERMAN)).toBe(expected);
  });

  test.each(['', '.', 'abc', '-5', '1e3', '1.2.3', '1,2,3', '1,234,56', '1234567890123'])(
    'refuses "%s"',
    (text) => {
      expect(parseAmount(text, 2, ENGLISH)).toBeNull();
    },
  );

  test('refuses more decimals than the currency has', () => {
    expect(parseAmount('100.5', 0, ENGLISH)).toBeNull();
  });

  test.each([
    ['750.000', 2, ENGLISH],
    ['1.500', 2, ENGLISH],
    ['25.000', 0, ENGLISH],
    ['750,000', 2, GERMAN],
  ])('refuses %s, grouped with the decimal separator, at precision %i', (text, precision, separators) => {
    expect(parseAmount(text, precision, separators)).toBeNull();
  });

  test('keeps three decimals for a currency that has them', () => {
    expect(parseAmount('125.125', 3, ENGLISH)).toBe('125.125');
  });
});

test.each([
  ['590.00', '590'],
  ['1000', '1000'],
  ['125.125', '125,125'],
])('formatAmountInput writes %s as %s on a German device', (amount, expected) => {
  expect(formatAmountInput(amount, GERMAN)).toBe(expected);
});

test('prorateAmount rounds a shorter stay to the nearest minor unit', () => {
  expect(prorateAmount('10000', { fromNightCount: 3, toNightCount: 2, precision: 0 })).toBe('6667');
});

test('prorateAmount extends a stay without multiplying the rounding error', () => {
  expect(prorateAmount('100.00', { fromNightCount: 3, toNightCount: 6, precision: 2 })).toBe('200.00');
});
