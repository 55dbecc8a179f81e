import { useTranslation } from 'react-i18next';

import { BandScreen, ListRow, SectionHeader } from '../components';
import { DeleteAccountLink } from '../features/account/DeleteAccountLink';
import { ProfileCard } from '../features/account/ProfileCard';
import { SignOutButton } from '../features/account/SignOutButton';
import { StatementRow } from '../features/account/StatementRow';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { formatTimezone } from '../features/organisations/lookupOptions';
import { OrganisationRows } from '../features/organisations/OrganisationRows';
import { OwnerRows } from '../features/organisations/OwnerRows';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';
import { useScope } from '../features/scope/useScope';
import { useIsOwner, useOrganisation } from '../features/session/sessionHooks';
import { ROUTES } from '../navigation/routes';
import { joinDetails } from '../utils/text';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { name, currency, timezone } = useOrganisation();
  const isOwner = useIsOwner();
  const { properties } = useScope();

  return (
    <BandScreen title={t('title')} headerRight={<ScopeSwitcher onBand />} banner={<OfflineBanner />}>
      <ProfileCard />

      <SectionHeader variant="muted" title={name} className="-mb-1 mt-2" />
      <ListRow
        icon="briefcase-outline"
        title={t('organisation.title')}
        subtitle={joinDetails([currency, formatTimezone(timezone)])}
        onPress={() => navigation.navigate(ROUTES.organisationEditor)}
      />
      {isOwner ? <OwnerRows /> : null}

      {isOwner || properties.length > 0 ? (
        <>
          <SectionHeader variant="muted" title={t('sections.data')} className="-mb-1 mt-2" />
          {isOwner ? (
            <ListRow
              icon="cloud-upload-outline"
              title={t('rows.import')}
              subtitle={t('rows.importDetail')}
              onPress={() => navigation.navigate(ROUTES.import)}
            />
          ) : null}
          <ListRow
            icon="download-outline"
            title={t('rows.export')}
            subtitle={t('rows.exportDetail')}
            onPress={() => navigation.navigate(ROUTES.export)}
          />
          {isOwner ? <StatementRow /> : null}
        </>
      ) : null}

      <OrganisationRows />
      <SignOutButton className="mt-2" />
      <DeleteAccountLink className="self-center" />
    </BandScreen>
  );
}
