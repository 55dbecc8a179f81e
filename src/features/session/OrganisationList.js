import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Avatar, ListRow } from '../../components';
import { joinDetails } from '../../utils/text';
import { useMembership, useUser } from './sessionHooks';
import { organisationSelected } from './sessionSlice';

/** One row for each of the user's organisations. Pressing a row calls `onSelect` and opens it. */
export function OrganisationList({ onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openMembership = useMembership();

  function openOrganisation(organisationId) {
    onSelect?.();
    dispatch(organisationSelected(organisationId));
  }

  return useUser().memberships.map(({ id, org, role }) => (
    <ListRow
      key={id}
      leading={<Avatar name={org.name} />}
      title={org.name}
      subtitle={joinDetails([t(`role.${role}`), org.currency])}
      selected={id === openMembership?.id}
      onPress={() => openOrganisation(org.id)}
    />
  ));
}
