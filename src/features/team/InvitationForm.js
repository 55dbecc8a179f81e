import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { EditorScreen } from '../editor/EditorScreen';
import { useEditor } from '../editor/useEditor';
import { AccessFields } from './AccessFields';
import { useInviteMemberMutation } from './teamApi';

function toFieldError(error) {
  return error.code === 'already_member' ? { ...error, fields: { email: error.code } } : error;
}

export function InvitationForm({ properties }) {
  const { t } = useTranslation('team');
  const [inviteMember] = useInviteMemberMutation();
  const activePropertyIds = properties.filter(({ active }) => active).map(({ id }) => id);
  const editor = useEditor({
    defaultValues: {
      email: '',
      role: 'staff',
      property_ids: activePropertyIds.length === 1 ? activePropertyIds : [],
    },
    onSave: (values) =>
      inviteMember({ ...values, email: values.email.trim() })
        .unwrap()
        .catch((error) => Promise.reject(toFieldError(error))),
    getSavedMessage: ({ email }) => t('invitation.sent', { email }),
  });

  return (
    <EditorScreen editor={editor} title={t('invitation.title')} submitLabel={t('invitation.send')}>
      <FormTextField
        form={editor.form}
        name="email"
        rules={{ required: t('errors:fields.email.value_error') }}
        label={t('email')}
        hint={t('invitation.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <AccessFields form={editor.form} properties={properties} />
    </EditorScreen>
  );
}
