import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, Notice, PickerField } from '../../components';
import { formatDate } from '../../utils/dateFormats';
import { addDays, countNights } from '../../utils/dates';
import { getHourInZone } from '../../utils/instants';
import { joinDetails, preventWrapping } from '../../utils/text';
import { useOrganisation } from '../session/sessionHooks';
import { NewTotalOffer } from './NewTotalOffer';
import { StayDatesSheet } from './StayDatesSheet';

// A guest who arrives before this hour sleeps in the night that began yesterday.
const NIGHT_END_HOUR = 5;

function LastNightOffer({ checkOut, onAccept }) {
  const { t } = useTranslation('bookingEditor');
  const { today, timezone } = useOrganisation();
  const [isNightTime] = useState(() => getHourInZone(Date.now(), timezone) < NIGHT_END_HOUR);
  if (!isNightTime) return null;

  const startDate = addDays(today, -1);
  // A one-night stay stays one night. A longer one keeps the chosen check-out.
  const endDate = countNights(today, checkOut) === 1 ? today : checkOut;
  return (
    <Notice
      tone="inHouse"
      icon="moon-outline"
      message={t('lastNight.message', { date: preventWrapping(formatDate(startDate)) })}
      actionLabel={t('lastNight.action')}
      onAction={() => onAccept({ startDate, endDate })}
    />
  );
}

export function StayDatesField({ form, isNew, onChange }) {
  const { t } = useTranslation('bookingEditor');
  const { today } = useOrganisation();
  const { control } = form;
  const [editedField, setEditedField] = useState(null);
  const { field: checkIn, fieldState: checkInState } = useController({ control, name: 'check_in' });
  const { field: checkOut, fieldState: checkOutState } = useController({ control, name: 'check_out' });
  const nightCountText = t('common:nightCount', { count: countNights(checkIn.value, checkOut.value) });
  const pickerProps = { icon: 'calendar-outline', className: 'flex-1' };

  function changeDates({ startDate, endDate }) {
    checkIn.onChange(startDate);
    checkOut.onChange(endDate);
    onChange();
  }

  return (
    <FieldFrame error={(checkInState.error ?? checkOutState.error)?.message}>
      <View className="flex-row items-end gap-2.5">
        <PickerField
          label={t('fields.check_in')}
          text={formatDate(checkIn.value, 'weekday', today)}
          invalid={checkInState.invalid}
          onPress={() => setEditedField('check_in')}
          {...pickerProps}
        />
        <PickerField
          label={joinDetails([t('fields.check_out'), nightCountText])}
          text={formatDate(checkOut.value, 'weekday', today)}
          invalid={checkOutState.invalid}
          onPress={() => setEditedField('check_out')}
          {...pickerProps}
        />
      </View>
      {isNew && checkIn.value === today ? (
        <LastNightOffer checkOut={checkOut.value} onAccept={changeDates} />
      ) : null}
      <NewTotalOffer form={form} />
      <StayDatesSheet
        form={form}
        editedField={editedField}
        onConfirm={changeDates}
        onClose={() => setEditedField(null)}
      />
    </FieldFrame>
  );
}
