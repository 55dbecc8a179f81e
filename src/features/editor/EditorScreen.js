import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, Notice } from '../../components';
import { ConflictNotice } from '../bookings/ConflictNotice';
import { useWriteDisabledReason } from '../connectivity/connectivityHooks';

/** A form screen for the result of `useEditor`. A failed save is explained above the submit button. */
export function EditorScreen({ editor, submitLabel, submitVariant, children, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useWriteDisabledReason();

  const footer = (
    <>
      <ConflictNotice error={editor.error} />
      {editor.validationMessage ? <Notice message={editor.validationMessage} /> : null}
      <Button
        label={submitLabel ?? t('actions.save')}
        variant={submitVariant}
        loading={editor.isSaving}
        disabledReason={disabledReason}
        onPress={editor.submitForm}
      />
    </>
  );

  return (
    <FormScreen onBack={navigation.goBack} footer={footer} {...screenProps}>
      {children}
      {editor.discardDialog}
    </FormScreen>
  );
}
