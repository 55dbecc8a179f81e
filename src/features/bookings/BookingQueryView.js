import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isAccessError } from '../../api/apiError';
import { EmptyState } from '../../components';
import { QueryView } from '../connectivity/QueryView';

/** The booking of a `useGetBookingQuery` result, unless it has since been deleted or become inaccessible. */
export function getAccessibleBooking({ currentData, error }) {
  return error && isAccessError(error) ? undefined : currentData;
}

/** A `QueryView` for one booking, which offers the way back once the booking is gone. */
export function BookingQueryView({ query, ...viewProps }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  if (!query.error || !isAccessError(query.error)) return <QueryView query={query} {...viewProps} />;

  const isDeleted = query.error.status === 404;
  const keyPrefix = isDeleted ? 'deleted' : 'forbidden';
  return (
    <EmptyState
      icon={isDeleted ? 'trash-outline' : 'lock-closed-outline'}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      actionLabel={t('goBack')}
      onAction={() => navigation.goBack()}
    />
  );
}
