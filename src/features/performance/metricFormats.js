import { i18n } from '../../locales/i18n';
import { EMPTY_VALUE, formatNumber, formatPercent } from '../../utils/numbers';

/** Formats `metrics[metric]` as a count, a percentage or an amount. */
export function formatMetric(metrics, metric, formatAmount) {
  if (metric === 'nights_sold') return formatNumber(metrics[metric]);
  if (metric === 'occupancy') return formatPercent(metrics[metric]);
  return formatAmount(metrics[metric]);
}

function formatQuantity(key, count) {
  if (count === null) return EMPTY_VALUE;
  // The plural follows the printed number: an average of 1.04 reads "1 night".
  return i18n.t(`performance:${key}`, { count: Number(count.toFixed(1)), value: formatNumber(count, 1) });
}

export function formatNightCount(count) {
  return formatQuantity('nightCount', count);
}

export function formatDayCount(count) {
  return formatQuantity('dayCount', count);
}
