import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from '../utils/numbers';
import { en } from './en';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then selects `_one` for a count of 1 and `_other` for the
// rest, which is correct for English. A language with more plural forms needs a polyfill.
i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

// `{{count, grouped}}` uses the device's thousands separator.
i18n.services.formatter.add('grouped', (value) => formatNumber(value));
