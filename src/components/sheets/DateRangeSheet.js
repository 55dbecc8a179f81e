import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { countNights } from '../../utils/dates';
import { playSelectionHaptic } from '../../utils/haptics';
import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { DayCell } from '../calendar/DayCell';
import { MonthPicker } from '../calendar/MonthPicker';
import { getNextRange } from '../calendar/rangeSelection';
import { BottomSheet } from './BottomSheet';

function describeRange({ startDate, endDate }, today, t) {
  if (!endDate) return t('datePicker.chooseEnd', { date: formatDate(startDate, 'weekday', today) });
  return joinDetails([
    formatDateRange(startDate, endDate, today),
    t('nightCount', { count: countNights(startDate, endDate) }),
  ]);
}

function getDayAppearance(date, { startDate, endDate }, isTaken) {
  if (date === startDate || date === endDate) return 'rangeEdge';
  if (endDate && date > startDate && date < endDate) return 'rangeInside';
  return isTaken ? 'blocked' : 'free';
}

/**
 * Changes a range of nights with two taps, or with `keepsStart` only its end with one. `endDate` is exclusive.
 * The nights of `isNightTaken` are marked, and can still be chosen.
 */
export function DateRangeSheet({
  startDate,
  endDate,
  today,
  keepsStart = false,
  maxNightCount = 365,
  isNightTaken,
  onMonthChange,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [draftRange, setDraftRange] = useState(null);
  const range = draftRange ?? { startDate, endDate };

  function selectDate(date) {
    playSelectionHaptic();
    setDraftRange(getNextRange(range, date, { maxNightCount, keepsStart }));
  }

  function closeSheet() {
    setDraftRange(null);
    onClose();
  }

  function confirmRange() {
    closeSheet();
    onConfirm(range);
  }

  function renderDay(date) {
    const isTaken = isNightTaken?.(date);
    return (
      <DayCell
        date={date}
        appearance={getDayAppearance(date, range, isTaken)}
        caption={isNightTaken && (isTaken ? t('datePicker.taken') : '')}
        isToday={date === today}

        onPress={selectDate}
      />
    );
  }

  return (
    <BottomSheet
      subtitle={describeRange(range, today, t)}
      onClose={closeSheet}
      footer={<Button label={t('datePicker.confirm')} disabled={!range.endDate} onPress={confirmRange} />}
      {...sheetProps}
    >
      <MonthPicker
        initialDate={keepsStart ? endDate : startDate}
        onMonthChange={onMonthChange}
        renderDay={renderDay}
      />
    </BottomSheet>
  );
}
