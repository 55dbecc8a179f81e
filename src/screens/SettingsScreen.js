import { BandScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';

export function SettingsScreen() {
  return (
    <BandScreen title="Settings" headerRight={<ScopeSwitcher onBand />} banner={<OfflineBanner />}>
      <ScopeGate />
    </BandScreen>
  );
}
