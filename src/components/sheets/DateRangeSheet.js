import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { countNights, MIN_DATE } from '../../utils/dates';
import { playSelectionHaptic } from '../../utils/haptics';
import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { DayCell } from '../calendar/DayCell';
import { MonthPicker } from '../calendar/MonthPicker';
import { getNextRange } from '../calendar/rangeSelection';
import { BottomSheet } from './BottomSheet';

function describeRange({ startDate, endDate }, today, t) {
  if (!startDate) return t('datePicker.chooseStart');
  if (!endDate) return t('datePicker.chooseEnd', { date: formatDate(startDate, 'weekday', today) });
  return joinDetails([
    formatDateRange(startDate, endDate, today),
    t('nightCount', { count: countNights(startDate, endDate) }),
  ]);
}

function getDayAppearance(date, { startDate, endDate }, isUnavailable) {
  if (date === startDate || date === endDate) return 'rangeEdge';
  if (endDate && date > startDate && date < endDate) return 'rangeInside';
  return isUnavailable ? 'blocked' : 'free';
}

/** Picks a range of nights with two taps. `endDate` is exclusive. */
export function DateRangeSheet({
  startDate,
  endDate,
  today,
  minDate = MIN_DATE,
  maxNightCount = 365,
  isNightUnavailable = () => false,
  onMonthChange,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [draftRange, setDraftRange] = useState(null);
  const range = draftRange ?? { startDate, endDate };
  const constraints = { minDate, maxNightCount, isNightUnavailable };

  function selectDate(date) {
    playSelectionHaptic();
    setDraftRange(getNextRange(range, date, constraints) ?? range);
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
    const isUnavailable = isNightUnavailable(date);
    return (
      <DayCell
        date={date}
        appearance={getDayAppearance(date, range, isUnavailable)}
        description={isUnavailable ? t('datePicker.unavailable') : undefined}
        isToday={date === today}
        disabled={getNextRange(range, date, constraints) === null && date !== range.endDate}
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
        initialDate={startDate || today}
        minDate={minDate}
        onMonthChange={onMonthChange}
        renderDay={renderDay}
      />
    </BottomSheet>
  );
}
