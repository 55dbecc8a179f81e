import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { EmptyState, LIST_CONTENT_STYLE, SectionHeader } from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ROUTES } from '../../navigation/routes';
import { NextPageStatus } from '../bookingFeed/FeedList';
import { useFeedPaging } from '../bookingFeed/useFeedPaging';
import { BookingListItem } from '../bookings/BookingListItem';
import { useOpenBooking } from '../bookings/useOpenBooking';

const CONTENT_STYLE = { flexGrow: 1, paddingBottom: LIST_CONTENT_STYLE.paddingBottom };

/** The stays that hold the night of `date`, each with its amount and its unit on that night. */
export function NightBookingList({ date, query, onRefresh }) {
  const { t } = useTranslation('revenue');
  const navigation = useNavigation();
  const pagingProps = useFeedPaging(query);
  const refreshProps = usePullToRefresh(onRefresh);
  const openBooking = useOpenBooking();

  if (pagingProps.sections.length === 0) {
    return (
      <EmptyState
        icon="moon-outline"
        title={t('day.emptyTitle')}
        message={t('day.emptyMessage')}
        actionLabel={t('day.add')}
        onAction={() => navigation.navigate(ROUTES.bookingEditor, { initialValues: { check_in: date } })}
      />
    );
  }
  return (
    <SectionList
      renderItem={({ item }) => (
        <BookingListItem
          booking={item}
          amount={item.stay_night.room_revenue}
          unitName={item.stay_night.unit_name}
          onPress={openBooking}
          className="mx-4 mb-2.5"
        />
      )}
      initialNumToRender={30}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <SectionHeader variant="muted" title={t('day.bookings')} className="px-4 pb-2 pt-3" />
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      {...pagingProps}
      {...refreshProps}
    />
  );
}
