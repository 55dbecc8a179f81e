import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { AppSwitch, displayToast, ListRow } from '../../components';
import { useWriteDisabledReason } from '../connectivity/connectivityHooks';
import { useMembership, useUser } from '../session/sessionHooks';
import { useSetStatementSubscriptionMutation } from './accountApi';

/** Turns the owner's monthly statement email on or off. */
export function StatementRow() {
  const { t } = useTranslation('settings');
  const { email } = useUser();
  const { monthly_statement: isSubscribed } = useMembership();
  const disabledReason = useWriteDisabledReason();
  const [setSubscription, { isLoading, originalArgs: pendingValue }] = useSetStatementSubscriptionMutation();

  async function changeSubscription(isEnabled) {
    if (isLoading) return;
    const { error } = await setSubscription(isEnabled);
    if (error) displayToast({ type: 'error', message: getErrorMessage(error) });
    else displayToast({ message: t(isEnabled ? 'statement.enabled' : 'statement.disabled', { email }) });
  }

  return (
    <ListRow
      icon="mail-outline"
      title={t('statement.title')}
      subtitle={disabledReason ?? t('statement.detail')}
      trailing={
        <AppSwitch
          label={t('statement.title')}
          value={isLoading ? pendingValue : isSubscribed}
          disabled={Boolean(disabledReason)}
          onChange={changeSubscription}
        />
      }
    />
  );
}
