import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/sheets/useConfirm';

/** Asks before an edited form is left. Call `allowLeaving` before navigating away after a save. */
export function useDiscardConfirmation(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, confirmDialog } = useConfirm();
  const isLeavingAllowed = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  return { discardDialog: confirmDialog, allowLeaving };
}
