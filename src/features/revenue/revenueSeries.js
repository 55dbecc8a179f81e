import { formatDate, formatMonth } from '../../utils/dateFormats';
import { getDayOfMonth, getMonth } from '../../utils/dates';

const DAY_LABEL_INTERVAL = 5;

function buildAmountPoint(amount, formatAmount) {
  return { value: Number(amount), valueLabel: formatAmount(amount) };
}

/** Bars for a `/revenue/daily` response. `currentIndex` is the last day that is not booked ahead. */
export function buildDailySeries({ days, today }, formatAmount) {
  const points = days.map(({ date, room_revenue: amount }) => {
    const day = getDayOfMonth(date);
    const hasAxisLabel = day === 1 || day % DAY_LABEL_INTERVAL === 0 || date === today;
    return {
      label: formatDate(date),
      axisLabel: hasAxisLabel ? String(day) : undefined,
      ...buildAmountPoint(amount, formatAmount),
    };
  });
  return { points, currentIndex: days.filter(({ date }) => date <= today).length - 1 };
}

/** Bars for a `/revenue/monthly` response. `currentIndex` is the last month that has begun. */
export function buildMonthlySeries({ months, today }, formatAmount) {
  const points = months.map(({ month, room_revenue: amount }) => ({
    label: formatMonth(month),
    axisLabel: formatMonth(month, 'short'),
    ...buildAmountPoint(amount, formatAmount),
  }));
  return { points, currentIndex: months.filter(({ month }) => month <= getMonth(today)).length - 1 };
}

/** Groups the days that sold a night, nearest to today first. The selected day is listed apart. */
export function groupDays({ days, today }, selectedDate) {
  const otherDays = days.filter((day) => day.date !== selectedDate && day.nights_sold > 0);
  return {
    selectedDay: days.find(({ date }) => date === selectedDate),
    earnedDays: otherDays.filter(({ date }) => date <= today).reverse(),
    bookedAheadDays: otherDays.filter(({ date }) => date > today),
  };
}
