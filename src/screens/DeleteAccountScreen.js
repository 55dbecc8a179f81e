import { useTranslation } from 'react-i18next';

import { StackScreen } from '../components';
import { useGetDeletionPlanQuery } from '../features/account/accountApi';
import { AccountDeletionForm } from '../features/account/AccountDeletionForm';
import { LastOwnerNotice } from '../features/account/LastOwnerNotice';
import { RecordLoader } from '../features/editor/RecordLoader';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const query = useGetDeletionPlanQuery();

  return (
    <RecordLoader title={t('deletion.title')} query={query} record={query.currentData}>
      {(plan) =>
        plan.orgs_needing_owner.length > 0 ? (
          <StackScreen title={t('deletion.title')} onBack={navigation.goBack}>
            <LastOwnerNotice organisations={plan.orgs_needing_owner} />
          </StackScreen>
        ) : (
          <AccountDeletionForm organisationsToDelete={plan.orgs_to_delete} />
        )
      }
    </RecordLoader>
  );
}
