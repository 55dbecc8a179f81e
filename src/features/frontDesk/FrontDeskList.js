import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, LIST_CONTENT_STYLE } from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { FrontDeskCard } from './FrontDeskCard';
import { OwnerStayRow } from './OwnerStayRow';

const OWNER_STAY_LISTS = { arrivals: 'owner_arrivals', departures: 'owner_departures' };
const EMPTY_ICONS = {
  arrivals: 'log-in-outline',
  tomorrow_arrivals: 'log-in-outline',
  departures: 'log-out-outline',
  in_house: 'bed-outline',
};
const INITIAL_ROW_COUNT = 6;

/** The bookings of `frontDesk[listName]`, followed by the owner stays that belong with them. */
export function FrontDeskList({
  frontDesk,
  listName,
  header,
  emptyAction,
  pendingActions,
  onAction,
  onRefresh,
}) {
  const { t } = useTranslation('frontDesk');
  const refreshProps = usePullToRefresh(onRefresh);
  const ownerStays = frontDesk[OWNER_STAY_LISTS[listName]] ?? [];

  function renderRow({ item }) {
    if (ownerStays.includes(item)) return <OwnerStayRow stay={item} />;
    return <FrontDeskCard booking={item} pendingAction={pendingActions[item.id]} onAction={onAction} />;
  }

  return (
    <FlatList
      role="list"
      data={[...frontDesk[listName], ...ownerStays]}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={EMPTY_ICONS[listName]}
          title={t(`empty.${listName}.title`)}
          message={t(`empty.${listName}.message`)}
          {...emptyAction}
        />
      }
      contentContainerStyle={LIST_CONTENT_STYLE}
      {...refreshProps}
    />
  );
}
