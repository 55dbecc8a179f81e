import { i18n } from '../../locales/i18n';
import { formatPercent } from '../../utils/numbers';

function getPercentMagnitude(ratio) {
  return Math.round(Math.abs(ratio) * 100);
}

function buildDelta(ratio, magnitudeText, context) {
  if (getPercentMagnitude(ratio) === 0) {
    return { direction: 'flat', text: i18n.t('performance:change.flat', { context }) };
  }
  const direction = ratio > 0 ? 'up' : 'down';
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
  return buildDelta(ratio, formatPercent(Math.abs(ratio)), context);
}

/** Converts the difference between two occupancy ratios to a `delta` in percentage points. */
export function describePointChange(difference) {
  if (difference === null) return null;
  const count = getPercentMagnitude(difference);
  return buildDelta(difference, i18n.t('performance:change.points', { count }));
}
