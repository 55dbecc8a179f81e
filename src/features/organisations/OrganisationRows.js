import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, SectionHeader } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ROUTES } from '../../navigation/routes';
import { OrganisationList } from '../session/OrganisationList';
import { useUser } from '../session/sessionHooks';

/** The rows of Settings that open another organisation or create one. */
export function OrganisationRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const organisationCount = useUser().memberships.length;
  const sheet = useDisclosure();

  return (
    <>
      <SectionHeader variant="muted" title={t('sections.organisations')} className="-mb-1 mt-2" />
      {organisationCount > 1 ? (
        <ListRow
          icon="swap-horizontal-outline"
          title={t('rows.switch')}
          subtitle={t('rows.switchDetail', { count: organisationCount })}
          onPress={sheet.open}
        />
      ) : null}
      <ListRow
        icon="add-outline"
        title={t('rows.create')}
        subtitle={t('rows.createDetail')}
        onPress={() => navigation.navigate(ROUTES.organisationCreate)}
      />
      <BottomSheet visible={sheet.isOpen} title={t('rows.switch')} onClose={sheet.close}>
        <OrganisationList onSelect={sheet.close} />
      </BottomSheet>
    </>
  );
}
