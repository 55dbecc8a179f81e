import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, useConfirm } from '../../components';
import { signOut } from '../session/sessionThunks';

export function SignOutButton({ className }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { confirm, confirmDialog } = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('session:signOut'),
      destructive: true,
    });
    if (isConfirmed) dispatch(signOut());
  }

  return (
    <>
      <Button
        label={t('session:signOut')}
        icon="log-out-outline"
        variant="dangerOutline"
        onPress={confirmSignOut}
        className={className}
      />
      {confirmDialog}
    </>
  );
}
