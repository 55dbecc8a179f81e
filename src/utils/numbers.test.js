import { formatNumber, formatPercent, getRelativeChange, localizeDecimal } from './numbers';

test.each([
  [0, '0%'],
  [0.285, '29%'],
  [1, '100%'],
  [null, '—'],
])('formatPercent formats %s as %s', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});

test('formatNumber omits trailing zeros', () => {
  expect(formatNumber(1200.04, 1)).toBe('1,200');
});

test('localizeDecimal applies both separators', () => {
  expect(localizeDecimal('1234567.891', { decimal: ',', grouping: '.' })).toBe('1.234.567,891');
});

test('getRelativeChange divides the difference by the previous value', () => {
  expect(getRelativeChange('150.00', '100.00')).toBe(0.5);
});

test('getRelativeChange is null when the previous value is zero', () => {
  expect(getRelativeChange('150.00', '0.00')).toBeNull();
});
