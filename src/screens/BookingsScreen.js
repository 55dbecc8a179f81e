import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton, TabScreen } from '../components';
import { FeedControls } from '../features/bookingFeed/FeedControls';
import { EmptyFeed, EmptySearch, FeedSkeleton } from '../features/bookingFeed/FeedEmptyStates';
import { FeedList } from '../features/bookingFeed/FeedList';
import { useFeedQuery } from '../features/bookingFeed/useFeedQuery';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { QueryView } from '../features/connectivity/QueryView';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { ROUTES } from '../navigation/routes';

const SEARCH_DELAY_MS = 250;

export function BookingsScreen({ navigation }) {
  const { t } = useTranslation('bookingFeed');
  const [filter, setFilter] = useState('upcoming');
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const { query, feedKey } = useFeedQuery({ filter, searchQuery });
  const emptyState = searchQuery ? <EmptySearch /> : <EmptyFeed filter={filter} />;

  return (
    <TabScreen
      title={t('title')}
      headerRight={<ScopeSwitcher />}
      controls={
        <FeedControls
          searchText={searchText}
          onChangeSearchText={setSearchText}
          filter={filter}
          onChangeFilter={setFilter}
        />
      }
      banner={<OfflineBanner query={query} />}
    >
      <ScopeGate>
        <QueryView query={query} skeleton={<FeedSkeleton />}>
          {() => <FeedList key={feedKey} query={query} emptyState={emptyState} />}
        </QueryView>
        <FloatingButton
          label={t('bookingEditor:titles.create')}
          onPress={() => navigation.navigate(ROUTES.bookingEditor)}
        />
      </ScopeGate>
    </TabScreen>
  );
}
