import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ROUTES } from '../../navigation/routes';

/** Returns a stable function that opens a booking's detail, for the `onPress` of a memoised row. */
export function useOpenBooking() {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.navigate(ROUTES.bookingOverview, { bookingId: id }),
    [navigation],
  );
}
