import { SkeletonList, StackScreen } from '../components';
import { useListFeedPagesInfiniteQuery } from '../features/bookingFeed/bookingFeedApi';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { QueryView } from '../features/connectivity/QueryView';
import { NightBookingList } from '../features/revenue/NightBookingList';
import { useDailyRevenueQuery } from '../features/revenue/revenueApi';
import { RevenueTotal } from '../features/revenue/RevenueTotal';
import { describeDaySales } from '../features/revenue/salesDescriptions';
import { useScope } from '../features/scope/useScope';
import { useToday } from '../features/session/sessionHooks';
import { formatDate } from '../utils/dateFormats';
import { getMonth } from '../utils/dates';

export function RevenueDayScreen({ navigation, route }) {
  const { date } = route.params;
  const today = useToday();
  const { scope } = useScope();
  const revenueQuery = useDailyRevenueQuery(getMonth(date));
  const bookingsQuery = useListFeedPagesInfiniteQuery({ scope, stay_date: date });
  const day = revenueQuery.currentData?.days.find((entry) => entry.date === date);

  return (
    <StackScreen
      title={formatDate(date, 'headline', today)}
      onBack={navigation.goBack}
      controls={day && <RevenueTotal amount={day.room_revenue} caption={describeDaySales(day)} />}
      banner={<OfflineBanner query={bookingsQuery} />}
    >
      <QueryView query={bookingsQuery} skeleton={<SkeletonList className="px-4 pt-11" />}>
        {() => (
          <NightBookingList
            date={date}
            query={bookingsQuery}
            onRefresh={() => Promise.all([revenueQuery.refetch(), bookingsQuery.refetch()])}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
