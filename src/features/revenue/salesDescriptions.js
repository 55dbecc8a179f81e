import { i18n } from '../../locales/i18n';
import { formatNumber, formatPercent } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';

/** "9 nights sold · 69%". The occupancy is left out when no unit was on sale. */
export function describeDaySales({ nights_sold: count, occupancy }) {
  return joinDetails([
    i18n.t('revenue:nightsSold', { count, value: formatNumber(count) }),
    occupancy !== null && formatPercent(occupancy),
  ]);
}

/** "Occupancy 71% · ADR €395 · RevPAR €279". */
export function describeRates({ occupancy, adr, revpar }, formatAmount) {
  return i18n.t('revenue:rates', {
    occupancy: formatPercent(occupancy),
    adr: formatAmount(adr),
    revpar: formatAmount(revpar),
  });
}
