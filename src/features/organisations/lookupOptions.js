import { i18n } from '../../locales/i18n';
import { joinDetails } from '../../utils/text';

/** Turns `America/New_York` into `America/New York`. */
export function formatTimezone(name) {
  return name.replaceAll('_', ' ');
}

export function toCurrencyOption({ code, name }) {
  return { value: code, label: joinDetails([code, name]) };
}

/** @param {Partial<import('../../api/baseApi').Schemas['Timezone']>} timezone */
export function toTimezoneOption({ name, country_name, region, utc_offset }) {
  return {
    value: name,
    label: formatTimezone(name),
    description: joinDetails([
      country_name,
      utc_offset && i18n.t('settings:organisation.utcOffset', { offset: utc_offset }),
      region,
    ]),
  };
}

/**
 * Moves the selected option to the top. `fallbackOption` has the selected value, and is used when `options`
 * lacks it: the list can still be loading, and phones report legacy zone names such as Asia/Calcutta.
 */
export function listSelectedFirst(options, fallbackOption) {
  if (!fallbackOption.value) return options;
  const isSelected = ({ value }) => value === fallbackOption.value;
  return [options.find(isSelected) ?? fallbackOption, ...options.filter((option) => !isSelected(option))];
}
