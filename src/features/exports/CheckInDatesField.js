import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChips, DateSheet, PickerField } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatDate } from '../../utils/dateFormats';
import { addDays, MAX_DATE, MIN_DATE } from '../../utils/dates';
import { useToday } from '../session/sessionHooks';
import { getDatePresets } from './datePresets';

function DateField({ label, date, onSelect }) {
  const { t } = useTranslation('exports');
  const today = useToday();
  const sheet = useDisclosure();
  const isOpenEnded = date === MIN_DATE || date === MAX_DATE;
  return (
    <View className="flex-1">
      <PickerField
        label={label}
        text={isOpenEnded ? t('anyDate') : formatDate(date, 'short', today)}
        icon="calendar-outline"
        onPress={sheet.open}
      />
      <DateSheet
        visible={sheet.isOpen}
        title={label}
        value={isOpenEnded ? undefined : date}
        today={today}
        onSelect={onSelect}
        onClose={sheet.close}
      />
    </View>
  );
}

/** `dates` is `{startDate, endDate}`, end exclusive. */
export function CheckInDatesField({ dates, onChange }) {
  const { t } = useTranslation('exports');
  const presets = getDatePresets(useToday());
  const presetNames = Object.keys(presets);
  const selectedPreset = presetNames.find(
    (name) => presets[name].startDate === dates.startDate && presets[name].endDate === dates.endDate,
  );
  const lastDate = addDays(dates.endDate, -1);

  // A date chosen beyond the other end moves that end with it.
  function selectFirstDate(date) {
    onChange({ startDate: date, endDate: date > lastDate ? addDays(date, 1) : dates.endDate });
  }

  function selectLastDate(date) {
    onChange({ startDate: date < dates.startDate ? date : dates.startDate, endDate: addDays(date, 1) });
  }

  return (
    <>
      <ChoiceChips
        label={t('checkInDates')}
        options={presetNames.map((value) => ({ value, label: t(`presets.${value}`) }))}
        value={selectedPreset}
        onChange={(name) => onChange(presets[name])}
      />

      <View className="flex-row gap-3">
        <DateField label={t('from')} date={dates.startDate} onSelect={selectFirstDate} />
        <DateField label={t('to')} date={lastDate} onSelect={selectLastDate} />
      </View>
    </>
  );
}
