import { i18n } from '../../locales/i18n';
import { formatDate, formatMonth, formatNightRange } from '../../utils/dateFormats';
import { addDays, getMonth } from '../../utils/dates';
import { formatPercent } from '../../utils/numbers';

const DAY_LABEL_INTERVAL = 10;
const QUARTER_START_PATTERN = /-(01|04|07|10)$/;

function getDayAxisLabel({ date }, index, pointCount) {
  const isEndpoint = index === 0 || index === pointCount - 1;
  const isClearOfEnd = pointCount - index > DAY_LABEL_INTERVAL / 2;
  const isInterval = (index + 1) % DAY_LABEL_INTERVAL === 0 && isClearOfEnd;
  return isEndpoint || isInterval ? formatDate(date, 'short') : undefined;
}

function getWeekAxisLabel({ date, end_date: endDate }) {
  const month = getMonth(addDays(endDate, -1));
  const startsQuarter = QUARTER_START_PATTERN.test(month) && date <= `${month}-01`;
  return startsQuarter ? formatMonth(month, 'short') : undefined;
}

/** Converts the trend of a `/stats` response to chart points. `currentIndex` is the point that holds today. */
export function buildTrendPoints({ trend, trend_interval: interval, today }) {
  const currentIndex = trend.findIndex(({ end_date: endDate }) => today < endDate);
  const getAxisLabel = interval === 'week' ? getWeekAxisLabel : getDayAxisLabel;
  const points = trend.map((entry, index) => ({
    label: formatNightRange({ start_date: entry.date, end_date: entry.end_date }),
    axisLabel: index === currentIndex ? i18n.t('today') : getAxisLabel(entry, index, trend.length),
    value: entry.occupancy,
    valueLabel: formatPercent(entry.occupancy),
  }));
  return { points, currentIndex };
}
