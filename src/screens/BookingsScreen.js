import { TabScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';

export function BookingsScreen() {
  return (
    <TabScreen title="Bookings" headerRight={<ScopeSwitcher />} banner={<OfflineBanner />}>
      <ScopeGate />
    </TabScreen>
  );
}
