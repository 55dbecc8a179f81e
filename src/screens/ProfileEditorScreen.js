import { useTranslation } from 'react-i18next';

import { FormTextField, TextField } from '../components';
import { useUpdateProfileMutation } from '../features/account/accountApi';
import { EditorScreen } from '../features/editor/EditorScreen';
import { MAX_NAME_LENGTH } from '../features/editor/NameField';
import { useEditor } from '../features/editor/useEditor';
import { useUser } from '../features/session/sessionHooks';

export function ProfileEditorScreen() {
  const { t } = useTranslation('settings');
  const { name, email } = useUser();
  const [updateProfile] = useUpdateProfileMutation();
  const editor = useEditor({
    values: { name },
    onSave: (values) => updateProfile(values).unwrap(),
    getSavedMessage: () => t('profile.saved'),
  });

  return (
    <EditorScreen editor={editor} title={t('profile.title')}>
      <FormTextField
        form={editor.form}
        name="name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <TextField label={t('profile.email')} hint={t('profile.emailHint')} value={email} editable={false} />
    </EditorScreen>
  );
}
