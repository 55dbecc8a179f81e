import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, StatusPill } from '../../components';
import { joinDetails } from '../../utils/text';
import { useScope } from '../scope/useScope';
import { useMembership } from '../session/sessionHooks';

export function MemberRow({ member, onPress }) {
  const { t } = useTranslation('team');
  const { properties } = useScope();
  const isCurrentUser = member.id === useMembership().id;
  const displayName = member.name || member.email;

  function describeAssignments() {
    const assignedProperties = properties.filter(({ id }) => member.property_ids.includes(id));
    if (assignedProperties.length === 0) return t('noAssignments');
    if (assignedProperties.length === 1) return assignedProperties[0].name;
    return t('scope:propertyCount', { count: assignedProperties.length });
  }

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={joinDetails([
        t(`common:role.${member.role}`),
        member.role === 'staff' && describeAssignments(),
      ])}
      trailing={isCurrentUser ? <StatusPill label={t('you')} /> : null}
      onPress={onPress}
    />
  );
}
