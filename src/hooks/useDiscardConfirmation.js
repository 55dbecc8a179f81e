import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/sheets/useConfirm';

export function getDiscardDialogProps(t) {
  return {
    title: t('common:discard.title'),
    message: t('common:discard.message'),
    confirmLabel: t('common:discard.confirm'),
    cancelLabel: t('common:discard.cancel'),
    destructive: true,
  };
}

/**
 * Asks before an edited form is left. Call `allowLeaving` before navigating away after a save.
 * `dialogTexts` replaces the dialog's wording.
 */
export function useDiscardConfirmation(isDirty, dialogTexts) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, confirmDialog } = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirm({ ...getDiscardDialogProps(t), ...dialogTexts })))
      navigation.dispatch(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  return { discardDialog: confirmDialog, allowLeaving };
}
