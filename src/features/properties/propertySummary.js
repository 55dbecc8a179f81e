import { i18n } from '../../locales/i18n';
import { joinDetails } from '../../utils/text';

export function countActiveUnits(units) {
  return units.filter(({ active }) => active).length;
}

/** For example "Lagos · 8 units". */
export function describeProperty({ locality, units }) {
  return joinDetails([locality, i18n.t('unitCount', { count: countActiveUnits(units) })]);
}
