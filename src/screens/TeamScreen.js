import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components';
import { RecordListScreen } from '../features/editor/RecordListScreen';
import { MemberRow } from '../features/team/MemberRow';
import { useMembersQuery } from '../features/team/teamApi';
import { ROUTES } from '../navigation/routes';

const STATUSES = ['active', 'invited'];

export function TeamScreen({ navigation }) {
  const { t } = useTranslation('team');
  const query = useMembersQuery();
  const isOnlyMember = query.currentData?.length === 1;
  const openEditor = (memberId) => navigation.navigate(ROUTES.memberEditor, { memberId });

  return (
    <RecordListScreen
      title={t('title')}
      query={query}
      sections={STATUSES.map((status) => ({
        title: t(`status.${status}`),
        includesRecord: (member) => member.status === status,
      }))}
      renderRecord={(member) => <MemberRow member={member} onPress={() => openEditor(member.id)} />}
      addLabel={t('invitation.title')}
      onAdd={isOnlyMember ? undefined : () => openEditor()}
      ListFooterComponent={
        isOnlyMember ? (
          <EmptyState
            icon="people-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('invitation.title')}
            onAction={() => openEditor()}
          />
        ) : null
      }
    />
  );
}
