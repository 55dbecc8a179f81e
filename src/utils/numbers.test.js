import { formatNumber, formatPercent, localizeDecimal } from './numbers';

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
