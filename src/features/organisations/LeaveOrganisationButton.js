import { useTranslation } from 'react-i18next';

import { WriteButton } from '../editor/WriteButton';
import { useOrganisation } from '../session/sessionHooks';
import { useLeaveOrganisationMutation } from './organisationsApi';

export function LeaveOrganisationButton({ disabledReason }) {
  const { t } = useTranslation('settings');
  const { id, name } = useOrganisation();
  const [leaveOrganisation] = useLeaveOrganisationMutation();
  return (
    <WriteButton
      label={t('leave.action')}
      icon="exit-outline"
      variant="dangerOutline"
      disabledReason={disabledReason}
      confirmation={{
        title: t('leave.title', { name }),
        message: t('leave.message'),
        confirmLabel: t('leave.confirm'),
      }}
      onAction={() => leaveOrganisation(id).unwrap()}
    />
  );
}
