import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { countActiveUnits } from '../properties/propertySummary';
import { useScope } from '../scope/useScope';
import { useMembersQuery } from '../team/teamApi';

/** The Properties and Team rows of Settings, each with its counts. */
export function OwnerRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { properties } = useScope();
  const { currentData: members } = useMembersQuery();

  function describeProperties() {
    if (properties.length === 0) return t('rows.propertiesDetail');
    return joinDetails([
      t('scope:propertyCount', { count: properties.length }),
      t('common:unitCount', { count: countActiveUnits(properties.flatMap(({ units }) => units)) }),
    ]);
  }

  function describeTeam() {
    if (!members) return t('rows.teamDetail');
    const invitedCount = members.filter(({ status }) => status === 'invited').length;
    return joinDetails([
      t('team:memberCount', { count: members.length - invitedCount }),
      invitedCount > 0 && t('team:invitedCount', { count: invitedCount }),
    ]);
  }

  return (
    <>
      <ListRow
        icon="business-outline"
        title={t('properties:title')}
        subtitle={describeProperties()}
        onPress={() => navigation.navigate(ROUTES.properties)}
      />
      <ListRow
        icon="people-outline"
        title={t('team:title')}
        subtitle={describeTeam()}
        onPress={() => navigation.navigate(ROUTES.team)}
      />
    </>
  );
}
