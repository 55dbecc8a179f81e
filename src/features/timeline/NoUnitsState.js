import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { useIsOwner } from '../session/sessionHooks';

export function NoUnitsState({ propertyId }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const isOwner = useIsOwner();

  function openUnitCreation() {
    if (propertyId) navigation.navigate(ROUTES.unitCreate, { propertyId });
    else navigation.navigate(ROUTES.properties);
  }

  return (
    <EmptyState
      icon="bed-outline"
      title={t('noUnits.title')}
      message={t(isOwner ? 'noUnits.ownerMessage' : 'noUnits.staffMessage')}
      actionLabel={isOwner ? t('noUnits.action') : undefined}
      onAction={openUnitCreation}
    />
  );
}
