import { BandScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';

export function DashboardScreen() {
  return (
    <BandScreen title="Dashboard" headerRight={<ScopeSwitcher onBand />} banner={<OfflineBanner />}>
      <ScopeGate />
    </BandScreen>
  );
}
