import { i18n } from '../../locales/i18n';
import { formatNumber, formatPercent } from '../../utils/numbers';

function buildDelta(roundedChange, magnitudeText, context) {
  if (roundedChange === 0) {
    return { direction: 'flat', text: i18n.t('performance:change.flat', { context }) };
  }
  const direction = roundedChange > 0 ? 'up' : 'down';
  const text = i18n.t('performance:change.amount', { amount: magnitudeText, context });
  return { direction, text, accessibilityLabel: i18n.t(`performance:change.${direction}`, { text }) };
}

/**
 * Converts a relative change on last year to the `delta` of a Metric.
 *
 * @param {number | null} ratio Null when last year's value is zero, which gives no delta.
 * @param {{context?: 'elapsedDates' | 'wholePeriod'}} [options] Adds which dates the change covers.
 */
export function describeChange(ratio, { context } = {}) {
  if (ratio === null) return null;
  const percent = Math.round(ratio * 100);
  return buildDelta(percent, formatPercent(Math.abs(percent) / 100), context);
}

/** Converts the difference between two occupancy ratios to a `delta` in percentage points. */
export function describePointChange(difference) {
  if (difference === null) return null;
  const points = Math.round(difference * 1000) / 10;
  const count = Math.abs(points);
  return buildDelta(points, i18n.t('performance:change.points', { count, value: formatNumber(count, 1) }));
}
