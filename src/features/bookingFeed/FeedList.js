import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import {
  LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON,
  LIST_WINDOW_SIZE,
  Notice,
  SectionHeader,
  SkeletonList,
} from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatDate } from '../../utils/dateFormats';
import { countNights } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { BookingListItem } from '../bookings/BookingListItem';
import { useOpenBooking } from '../bookings/useOpenBooking';
import { useIsOffline } from '../connectivity/connectivityHooks';
import { useToday } from '../session/sessionHooks';
import { useFeedPaging } from './useFeedPaging';

// Rows and headers carry their own spacing, so that the pinned header covers the full width.
const CONTENT_STYLE = { flexGrow: 1, paddingBottom: LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON.paddingBottom };
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function DateHeader({ date }) {
  const { t } = useTranslation();
  const today = useToday();
  const relativeDayKey = RELATIVE_DAY_KEYS[countNights(today, date)];
  const title = joinDetails([relativeDayKey && t(relativeDayKey), formatDate(date, 'weekday', today)]);
  return <SectionHeader variant="muted" title={title} className="bg-pageBackground px-4 py-2" />;
}

function renderSectionHeader({ section }) {
  return <DateHeader date={section.key} />;
}

export function NextPageStatus({ query }) {
  const { t } = useTranslation('bookingFeed');
  const isOffline = useIsOffline();
  if (!query.currentData.pages.at(-1).next_cursor) return null;
  if (isOffline) return <Notice tone="neutral" message={t('nextPage.offline')} className="mx-4" />;
  if (!query.isError) return <SkeletonList rowCount={2} className="mx-4" />;
  return (
    <Notice
      message={t('nextPage.failed')}
      actionLabel={t('common:actions.retry')}
      onAction={query.refetch}
      className="mx-4"
    />
  );
}

/**
 * The top row's date is pinned over the list. A sticky cell would do the same, but not every ScrollView
 * reports its true offset, and the list then mounts every row.
 */
export function FeedList({ query, emptyState }) {
  const { sections, onViewableItemsChanged } = useFeedPaging(query);
  const [topDate, setTopDate] = useState();
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshProps = usePullToRefresh(query.refetch);
  const openBooking = useOpenBooking();
  const renderItem = useCallback(
    ({ item }) => <BookingListItem booking={item} onPress={openBooking} className="mx-4 mb-2.5" />,
    [openBooking],
  );

  function handleViewableItemsChanged(event) {
    setTopDate(event.viewableItems[0]?.section.key);
    onViewableItemsChanged(event);
  }

  return (
    <View className="flex-1">
      <SectionList
        testID="booking-feed"
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        sections={sections}
        stickySectionHeadersEnabled={false}
        onViewableItemsChanged={handleViewableItemsChanged}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        initialNumToRender={20}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<NextPageStatus query={query} />}
        {...refreshProps}
      />
      {isScrolled && topDate ? (
        <View aria-hidden testID="pinned-date" className="absolute inset-x-0 top-0">
          <DateHeader date={topDate} />
        </View>
      ) : null}
    </View>
  );
}
