import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSheet, FloatingButton, Notice } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ROUTES } from '../../navigation/routes';
import { addDays, MAX_DATE, MIN_DATE } from '../../utils/dates';
import { useGetCalendarQuery } from '../calendar/calendarApi';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryView } from '../connectivity/QueryView';
import { ALL_PROPERTIES } from '../scope/scopeRules';
import { useToday } from '../session/sessionHooks';
import { NoUnitsState } from './NoUnitsState';
import { TimelineGrid } from './TimelineGrid';
import { TimelineHeader } from './TimelineHeader';
import { TimelineSkeleton } from './TimelineSkeleton';
import { TodayButton } from './TodayButton';
import { useDateScroll } from './useDateScroll';

// A fling passes several weeks, and only the range at which it settles is requested.
const RANGE_DEBOUNCE_MS = 120;
// The loaded range extends some weeks around a date, and must stay within the dates that the server accepts.
const DATE_LIMIT_MARGIN_DAYS = 42;

/** Give it `key={scope}`: it keeps the previous response on screen while other dates load. */
export function TimelineView({ scope, onOpenBlock }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const today = useToday();
  const dateScroll = useDateScroll(today);
  const query = useGetCalendarQuery({ scope, ...useDebouncedValue(dateScroll.range, RANGE_DEBOUNCE_MS) });
  const [pickerDate, setPickerDate] = useState(null);
  const propertyId = scope === ALL_PROPERTIES ? undefined : scope;
  const hasRangeFailed = Boolean(query.error) && !query.currentData;

  function renderCalendar(calendar) {
    if (calendar.units.length === 0) return <NoUnitsState propertyId={propertyId} />;
    return (
      <>
        {hasRangeFailed ? (
          <Notice
            message={t('timeline.loadFailed')}
            actionLabel={t('common:actions.retry')}
            onAction={query.refetch}
            className="m-2"
          />
        ) : null}
        <TimelineGrid
          calendar={calendar}
          hasPropertyRows={!propertyId}
          dateScroll={dateScroll}
          today={today}
          onRefresh={query.refetch}
          onOpenBlock={onOpenBlock}
        />
        <TodayButton today={today} dateScroll={dateScroll} />
        <FloatingButton
          label={t('newBooking')}
          onPress={() =>
            navigation.navigate(ROUTES.bookingEditor, {
              initialValues: propertyId && { property_id: propertyId },
            })
          }
        />
      </>
    );
  }

  return (
    <>
      <OfflineBanner query={query} />
      <TimelineHeader
        range={dateScroll.range}
        originDate={dateScroll.originDate}
        scrollX={dateScroll.scrollX}
        today={today}
        onPressMonth={setPickerDate}
      />
      <QueryView query={{ ...query, currentData: query.data }} skeleton={<TimelineSkeleton />}>
        {renderCalendar}
      </QueryView>
      <DateSheet
        visible={pickerDate !== null}
        title={t('timeline.goToDate')}
        value={pickerDate}
        today={today}
        minDate={addDays(MIN_DATE, DATE_LIMIT_MARGIN_DAYS)}
        maxDate={addDays(MAX_DATE, -DATE_LIMIT_MARGIN_DAYS)}
        onSelect={dateScroll.goToDate}
        onClose={() => setPickerDate(null)}
      />
    </>
  );
}
