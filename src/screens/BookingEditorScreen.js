import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { FormScreen, SkeletonForm } from '../components';
import { BookingForm } from '../features/bookingEditor/BookingForm';
import { BookingQueryView } from '../features/bookings/BookingQueryView';
import { useGetBookingQuery } from '../features/bookings/bookingsApi';
import { QueryView } from '../features/connectivity/QueryView';
import { usePropertiesQuery } from '../features/scope/scopeApi';
import { ScopeGate } from '../features/scope/ScopeGate';

export function BookingEditorScreen({ navigation, route }) {
  const { t } = useTranslation('bookingEditor');
  const { bookingId, initialValues } = route.params ?? {};
  const propertiesQuery = usePropertiesQuery();
  const bookingQuery = useGetBookingQuery(bookingId ?? skipToken);
  const properties = propertiesQuery.currentData;
  const booking = bookingQuery.currentData;
  const title = t(bookingId ? 'titles.edit' : 'titles.create');

  // A failed refetch keeps `currentData`, so the form and what was typed stay on screen.
  if (properties && (bookingId ? booking : properties.some(({ active }) => active))) {
    return (
      <BookingForm title={title} booking={booking} initialValues={initialValues} properties={properties} />
    );
  }
  const skeleton = <SkeletonForm fieldCount={6} />;
  return (
    <FormScreen title={title} onClose={navigation.goBack}>
      {properties && bookingId ? (
        <BookingQueryView query={bookingQuery} skeleton={skeleton} />
      ) : (
        <QueryView query={propertiesQuery} skeleton={skeleton}>
          {() => <ScopeGate />}
        </QueryView>
      )}
    </FormScreen>
  );
}
