import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button, EmptyState, LIST_CONTENT_STYLE, LIST_WINDOW_SIZE } from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ROUTES } from '../../navigation/routes';
import { useIsOffline } from '../connectivity/connectivityHooks';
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

function WalkInButton() {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <Button
      variant="secondary"
      icon="add"
      label={t('addWalkIn')}
      disabled={isOffline}
      onPress={() => navigation.navigate(ROUTES.bookingEditor)}
    />
  );
}

/** The bookings of `frontDesk[listName]`, followed by the owner stays that belong with them. */
export function FrontDeskList({
  frontDesk,
  listName,
  header,
  pendingActions,
  onAction,
  onOpenBlock,
  onRefresh,
}) {
  const { t } = useTranslation('frontDesk');
  const refreshProps = usePullToRefresh(onRefresh);
  const ownerStays = frontDesk[OWNER_STAY_LISTS[listName]] ?? [];

  const rows = [...frontDesk[listName], ...ownerStays];
  const walkInButton = listName === 'arrivals' ? <WalkInButton /> : null;

  function renderRow({ item }) {
    if (ownerStays.includes(item)) return <OwnerStayRow stay={item} onOpenBlock={onOpenBlock} />;
    return <FrontDeskCard booking={item} pendingAction={pendingActions[item.id]} onAction={onAction} />;
  }

  return (
    <FlatList
      role="list"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={EMPTY_ICONS[listName]}
          title={t(`empty.${listName}.title`)}
          message={t(`empty.${listName}.message`)}
        >
          {walkInButton && <View className="mt-3">{walkInButton}</View>}
        </EmptyState>
      }
      ListFooterComponent={rows.length > 0 ? walkInButton : null}
      contentContainerStyle={LIST_CONTENT_STYLE}
      {...refreshProps}
    />
  );
}
