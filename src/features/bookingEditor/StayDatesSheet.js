import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '../../components';
import { getMonth, getMonthRange } from '../../utils/dates';
import { useGetCalendarQuery } from '../calendar/calendarApi';
import { includesNight } from '../calendar/calendarDays';
import { useToday } from '../session/sessionHooks';

/** Picks the form's dates, and marks the nights on which its unit is taken. `editedField` is null when closed. */
export function StayDatesSheet({ form: { control }, editedField, onConfirm, onClose }) {
  const { t } = useTranslation('bookingEditor');
  const today = useToday();
  const [bookingId, propertyId, unitId, checkIn, checkOut] = useWatch({
    control,
    name: ['id', 'property_id', 'unit_id', 'check_in', 'check_out'],
  });
  const [browsedMonth, setBrowsedMonth] = useState(null);
  const keepsStart = editedField === 'check_out';
  const month = browsedMonth ?? getMonth(keepsStart ? checkOut : checkIn);
  const { currentData: calendar } = useGetCalendarQuery(
    editedField && unitId ? { scope: propertyId, ...getMonthRange(month) } : skipToken,
  );
  const { stays = [], blocks = [] } = calendar?.units.find(({ id }) => id === unitId) ?? {};
  const otherRecords = [...stays.filter((stay) => stay.booking_id !== bookingId), ...blocks];
  const isNightTaken = (date) => otherRecords.some((record) => includesNight(record, date));

  function closeSheet() {
    setBrowsedMonth(null);
    onClose();
  }

  return (
    <DateRangeSheet
      visible={editedField !== null}
      title={t(keepsStart ? 'checkOutDate' : 'stayDates')}
      startDate={checkIn}
      endDate={checkOut}
      today={today}
      keepsStart={keepsStart}
      isNightTaken={unitId ? isNightTaken : undefined}
      onMonthChange={setBrowsedMonth}
      onConfirm={onConfirm}
      onClose={closeSheet}
    />
  );
}
