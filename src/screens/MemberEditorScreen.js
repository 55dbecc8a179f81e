import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../features/editor/RecordLoader';
import { usePropertiesQuery } from '../features/scope/scopeApi';
import { InvitationForm } from '../features/team/InvitationForm';
import { MemberForm } from '../features/team/MemberForm';
import { useMembersQuery } from '../features/team/teamApi';

export function MemberEditorScreen({ route }) {
  const { t } = useTranslation('team');
  const memberId = route.params?.memberId;
  const propertiesQuery = usePropertiesQuery();
  const membersQuery = useMembersQuery();
  const member = membersQuery.currentData?.find(({ id }) => id === memberId);
  const title = t(memberId ? 'memberTitle' : 'invitation.title');

  function renderForm(properties) {
    if (!memberId) return <InvitationForm properties={properties} />;
    return (
      <RecordLoader title={title} query={membersQuery} record={member}>
        {() => <MemberForm member={member} properties={properties} />}
      </RecordLoader>
    );
  }

  return (
    <RecordLoader title={title} query={propertiesQuery} record={propertiesQuery.currentData}>
      {renderForm}
    </RecordLoader>
  );
}
