import { i18n } from './i18n';

afterEach(() => jest.restoreAllMocks());

test('plurals resolve on an engine without Intl.PluralRules', () => {
  jest.replaceProperty(global, 'Intl', {});
  const translations = [0, 1, 2].map((count) => i18n.t('nightCount', { count }));
  expect(translations).toEqual(['0 nights', '1 night', '2 nights']);
});

test('interpolated text is not escaped', () => {
  expect(i18n.t('stepper.increase', { label: "O'Neil & Co" })).toBe("Increase O'Neil & Co");
});
