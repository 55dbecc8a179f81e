import { useTranslation } from 'react-i18next';

import { ScreenScrollView, StackScreen } from '../components';
import { PRIMARY_ACTIONS } from '../features/bookings/actions/actionRules';
import { BookingButtons } from '../features/bookings/actions/BookingButtons';
import { useBookingActions } from '../features/bookings/actions/useBookingActions';
import { BookingQueryView, getAccessibleBooking } from '../features/bookings/BookingQueryView';
import { BookingCards } from '../features/bookings/overview/BookingCards';
import { BookingMenu } from '../features/bookings/overview/BookingMenu';
import { BookingSkeleton } from '../features/bookings/overview/BookingSkeleton';
import { useBookingOverviewQuery } from '../features/bookings/overview/useBookingOverviewQuery';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';

export function BookingOverviewScreen({ navigation, route }) {
  const { t } = useTranslation('bookings');
  const { bookingId } = route.params;
  const query = useBookingOverviewQuery(bookingId);
  const booking = getAccessibleBooking(query);
  const { runAction, pendingActions, actionOverlays } = useBookingActions({ onDeleted: leaveScreen });
  const titleContext = useIsNarrowScreen() ? 'narrow' : undefined;
  const hasButtons = booking && (booking.guest_phone || PRIMARY_ACTIONS[booking.status]);

  function leaveScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen
      title={
        booking
          ? t('overview.title', { reference: booking.reference, context: titleContext })
          : t('overview.untitled')
      }
      onBack={leaveScreen}
      headerRight={booking && <BookingMenu booking={booking} onAction={runAction} />}
      banner={<OfflineBanner query={query} />}
      footer={
        hasButtons && (
          <BookingButtons booking={booking} pendingAction={pendingActions[bookingId]} onAction={runAction} />
        )
      }
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <BookingQueryView query={query} skeleton={<BookingSkeleton />}>
          {() => <BookingCards booking={booking} onAction={runAction} />}
        </BookingQueryView>
      </ScreenScrollView>
      {actionOverlays}
    </StackScreen>
  );
}
