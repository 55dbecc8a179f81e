import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText, displayToast, FormTextField, IconText, Notice } from '../../components';
import { EditorScreen } from '../editor/EditorScreen';
import { useEditor } from '../editor/useEditor';
import { useUser } from '../session/sessionHooks';
import { signOut } from '../session/sessionThunks';
import { useDeleteAccountMutation } from './accountApi';

/** `organisationsToDelete` have no other member, so the server deletes them with the account. */
export function AccountDeletionForm({ organisationsToDelete }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { email } = useUser();
  const [deleteAccount] = useDeleteAccountMutation();
  const editor = useEditor({
    defaultValues: { confirmation: '' },
    async onSave() {
      // Without a confirmation the server refuses to delete an organisation that this screen did not name.
      await deleteAccount({ confirmation: organisationsToDelete.length > 0 ? email : '' }).unwrap();
      dispatch(signOut());
      displayToast({ message: t('deletion.deleted') });
    },
  });
  const validateConfirmation = (text) =>
    text.trim().toLowerCase() === email.toLowerCase() || t('errors:codes.confirmation_required');

  return (
    <EditorScreen
      editor={editor}
      title={t('deletion.title')}
      submitLabel={t('deletion.action')}
      submitVariant="danger"
    >
      <AppText variant="cardTitle">{t('deletion.heading')}</AppText>
      <IconText icon="person-remove-outline">{t('deletion.effects.profile')}</IconText>
      <IconText icon="log-out-outline">{t('deletion.effects.access')}</IconText>
      <IconText icon="reader-outline">{t('deletion.effects.history')}</IconText>
      {organisationsToDelete.map(({ id, name }) => (
        <Notice key={id} icon="trash-outline" message={t('deletion.organisationDeleted', { name })} />
      ))}
      <FormTextField
        form={editor.form}
        name="confirmation"
        rules={{ validate: validateConfirmation }}
        label={t('deletion.confirmation')}
        hint={email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        className="mt-2"
      />
    </EditorScreen>
  );
}
