import { TabScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';

export function CalendarScreen() {
  return (
    <TabScreen title="Calendar" headerRight={<ScopeSwitcher />} banner={<OfflineBanner />}>
      <ScopeGate />
    </TabScreen>
  );
}
