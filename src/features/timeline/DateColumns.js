import { memo } from 'react';
import { View } from 'react-native';

import { isWeekend, listDates } from '../../utils/dates';
import { DAY_WIDTH, getColumnLeft } from './timelineLayout';

function getBackgroundClass(date, today, loadedRange) {
  // A date that has not loaded must not look free.
  if (date < loadedRange.startDate || date >= loadedRange.endDate) return 'bg-neutralTint';
  if (date === today) return 'bg-brandTint';
  return isWeekend(date) ? 'bg-pageBackground' : 'bg-surface';
}

/** The background of the grid: one column for each date of `range`, behind all rows. */
export const DateColumns = memo(function DateColumns({ range, loadedRange, originDate, today }) {
  const rangeLeft = getColumnLeft(originDate, range.startDate);
  return listDates(range.startDate, range.endDate).map((date, index) => (
    <View
      key={date}
      className={`absolute inset-y-0 border-l border-mutedBackground ${getBackgroundClass(date, today, loadedRange)}`}
      style={{ left: rangeLeft + index * DAY_WIDTH, width: DAY_WIDTH }}
    />
  ));
});
