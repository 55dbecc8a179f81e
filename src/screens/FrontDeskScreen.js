import { useTranslation } from 'react-i18next';

import { SegmentedControl, TabScreen } from '../components';
import { useBlockSheets } from '../features/blocks/useBlockSheets';
import { useBookingActions } from '../features/bookings/actions/useBookingActions';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { QueryView } from '../features/connectivity/QueryView';
import { ArrivalsHeader } from '../features/frontDesk/ArrivalsHeader';
import { useFrontDeskQuery } from '../features/frontDesk/frontDeskApi';
import { FrontDeskList } from '../features/frontDesk/FrontDeskList';
import { FrontDeskSkeleton } from '../features/frontDesk/FrontDeskSkeleton';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';
import { useScope } from '../features/scope/useScope';

const SEGMENTS = ['arrivals', 'departures', 'in_house'];

/** The `segment` param names the list shown: one of `SEGMENTS`, or `tomorrow_arrivals` within Arrivals. */
export function FrontDeskScreen({ navigation, route }) {
  const { t } = useTranslation('frontDesk');
  const { scope } = useScope();
  const query = useFrontDeskQuery();
  const { runAction, pendingActions, actionOverlays } = useBookingActions();
  const { openBlock, blockSheets } = useBlockSheets();
  const listName = route.params?.segment ?? 'arrivals';
  const isTomorrow = listName === 'tomorrow_arrivals';
  const segment = isTomorrow ? 'arrivals' : listName;
  const selectList = (name) => navigation.setParams({ segment: name });

  const segmentOptions = SEGMENTS.map((value) => ({
    value,
    label: [t(`segments.${value}`), query.currentData?.[value].length].join(' ').trim(),
  }));

  return (
    <TabScreen
      title={t('title')}
      headerRight={<ScopeSwitcher />}
      controls={<SegmentedControl options={segmentOptions} value={segment} onChange={selectList} />}
      banner={<OfflineBanner query={query} />}
    >
      <ScopeGate>
        <QueryView query={query} skeleton={<FrontDeskSkeleton />}>
          {(frontDesk) => (
            <FrontDeskList
              key={`${scope}/${listName}`}
              frontDesk={frontDesk}
              listName={listName}
              header={
                segment === 'arrivals' ? (
                  <ArrivalsHeader frontDesk={frontDesk} isTomorrow={isTomorrow} onSelectList={selectList} />
                ) : null
              }

              pendingActions={pendingActions}
              onAction={runAction}
              onOpenBlock={openBlock}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      </ScopeGate>
      {actionOverlays}
      {blockSheets}
    </TabScreen>
  );
}
