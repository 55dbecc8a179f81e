import { useTranslation } from 'react-i18next';

import { AppText, Card, LabeledValue, ScreenScrollView, StackScreen } from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { LeaveOrganisationButton } from '../features/organisations/LeaveOrganisationButton';
import { formatTimezone } from '../features/organisations/lookupOptions';
import { OrganisationForm } from '../features/organisations/OrganisationForm';
import { useIsOwner, useOrganisation } from '../features/session/sessionHooks';

/** Owners edit the organisation, and staff read it. Both can leave it. */
export function OrganisationEditorScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { name, currency, timezone } = useOrganisation();
  const isOwner = useIsOwner();
  if (isOwner) return <OrganisationForm />;

  return (
    <StackScreen title={t('organisation.title')} banner={<OfflineBanner />} onBack={navigation.goBack}>
      <ScreenScrollView>
        <Card title={name}>
          <LabeledValue label={t('organisation.currency')} value={currency} />
          <LabeledValue label={t('organisation.timezone')} value={formatTimezone(timezone)} />
          <AppText variant="caption" tone="mutedText" className="mt-2">
            {t('organisation.ownerOnly')}
          </AppText>
        </Card>
        <LeaveOrganisationButton />
      </ScreenScrollView>
    </StackScreen>
  );
}
