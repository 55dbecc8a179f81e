import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, TextLink } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { useIsOwner } from '../session/sessionHooks';
import { usePropertiesQuery } from './scopeApi';

/** Replaces its children with the next step once the member is known to have no active property. */
export function ScopeGate({ className, children }) {
  const { t } = useTranslation('scope');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { currentData: properties } = usePropertiesQuery();
  if (!properties || properties.some(({ active }) => active)) return children;

  return isOwner ? (
    <EmptyState
      icon="business-outline"
      title={t('noProperties.title')}
      message={t('noProperties.message')}
      actionLabel={t('noProperties.action')}
      onAction={() => navigation.navigate(ROUTES.propertyEditor)}
      className={className}
    >
      <TextLink label={t('noProperties.import')} onPress={() => navigation.navigate(ROUTES.import)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="key-outline"
      title={t('noAssignments.title')}
      message={t('noAssignments.message')}
      className={className}
    />
  );
}
