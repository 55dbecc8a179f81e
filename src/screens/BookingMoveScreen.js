import { useTranslation } from 'react-i18next';

import { EmptyState, StackScreen } from '../components';
import { BookingQueryView } from '../features/bookings/BookingQueryView';
import { useGetBookingQuery } from '../features/bookings/bookingsApi';
import { MovePicker, MoveSkeleton } from '../features/bookings/move/MovePicker';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';

export function BookingMoveScreen({ navigation, route }) {
  const { t } = useTranslation('bookings');
  const query = useGetBookingQuery(route.params.bookingId);

  function leaveScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen title={t('move.title')} onBack={leaveScreen} banner={<OfflineBanner query={query} />}>
      <BookingQueryView query={query} skeleton={<MoveSkeleton />}>
        {(booking) =>
          booking.allowed_actions.includes('move') ? (
            <MovePicker booking={booking} onMoved={leaveScreen} />
          ) : (
            <EmptyState
              icon="swap-horizontal-outline"
              title={t('move.closed.title')}
              message={t('move.closed.message')}
              actionLabel={t('goBack')}
              onAction={leaveScreen}
            />
          )
        }
      </BookingQueryView>
    </StackScreen>
  );
}
