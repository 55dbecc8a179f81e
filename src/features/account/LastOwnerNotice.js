import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText, Avatar, ListRow, ScreenScrollView } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { useMembership } from '../session/sessionHooks';
import { organisationSelected } from '../session/sessionSlice';

/** Lists the organisations that need another owner before the account can be deleted. */
export function LastOwnerNotice({ organisations }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOrganisationId = useMembership()?.org.id;

  function renderOrganisation({ id, name }) {
    const isOpen = id === openOrganisationId;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t(isOpen ? 'deletion.lastOwner.openTeam' : 'deletion.lastOwner.switch')}
        onPress={() => (isOpen ? navigation.navigate(ROUTES.team) : dispatch(organisationSelected(id)))}
      />
    );
  }

  return (
    <ScreenScrollView>
      <AppText role="heading" variant="cardTitle" className="mt-1">
        {t('deletion.lastOwner.title')}
      </AppText>
      <AppText tone="mutedText">{t('deletion.lastOwner.message', { count: organisations.length })}</AppText>
      {organisations.map(renderOrganisation)}
    </ScreenScrollView>
  );
}
