import { TabScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';

export function FrontDeskScreen() {
  return (
    <TabScreen title="Front desk" headerRight={<ScopeSwitcher />} banner={<OfflineBanner />}>
      <ScopeGate />
    </TabScreen>
  );
}
