import { MAX_DATE, MIN_DATE } from '../../utils/dates';
import { DayCell } from '../calendar/DayCell';
import { MonthPicker } from '../calendar/MonthPicker';
import { BottomSheet } from './BottomSheet';

export function DateSheet({
  value,
  today,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  onSelect,
  onClose,
  ...sheetProps
}) {
  function selectDate(date) {
    onClose();
    onSelect(date);
  }

  function renderDay(date) {
    return (
      <DayCell
        date={date}
        appearance={date === value ? 'rangeEdge' : 'free'}
        isToday={date === today}
        disabled={date < minDate || date > maxDate}
        onPress={selectDate}
      />
    );
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <MonthPicker initialDate={value || today} minDate={minDate} maxDate={maxDate} renderDay={renderDay} />
    </BottomSheet>
  );
}
