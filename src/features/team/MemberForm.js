import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, displayToast, Notice, StatusPill } from '../../components';
import { EditorScreen } from '../editor/EditorScreen';
import { EditorSection } from '../editor/EditorSection';
import { useEditor } from '../editor/useEditor';
import { WriteButton } from '../editor/WriteButton';
import { useMembership } from '../session/sessionHooks';
import { AccessFields } from './AccessFields';
import { useResendInvitationMutation, useRevokeMemberMutation, useUpdateMemberMutation } from './teamApi';

const STATUS_TONES = { invited: 'pending', active: 'confirmed' };

function MemberHeader({ member: { name, email, status } }) {
  const { t } = useTranslation('team');
  return (
    <View className="items-center gap-1 py-2">
      <Avatar name={name || email} size={56} className="mb-1" />
      <AppText variant="cardTitle" align="center" className="max-w-full">
        {name || email}
      </AppText>
      {name ? (
        <AppText variant="secondary" tone="mutedText" align="center" className="max-w-full">
          {email}
        </AppText>
      ) : null}
      <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} className="mt-1" />
    </View>
  );
}

function MemberActions({ member: { id, name, email, status }, onRevoked }) {
  const { t } = useTranslation('team');
  const [resendInvitation] = useResendInvitationMutation();
  const [revokeMember] = useRevokeMemberMutation();

  async function handleResend() {
    await resendInvitation(id).unwrap();
    displayToast({ message: t('invitation.sent', { email }) });
  }

  async function handleRevoke() {
    await revokeMember(id).unwrap();
    onRevoked();
    displayToast({ message: t(`revoke.${status}.done`) });
  }

  return (
    <EditorSection description={status === 'invited' && t('invitation.pending')}>
      {status === 'invited' ? (
        <WriteButton label={t('invitation.resend')} icon="mail-outline" onAction={handleResend} />
      ) : null}
      <WriteButton
        label={t(`revoke.${status}.action`)}
        icon="person-remove-outline"
        variant="dangerOutline"
        confirmation={{
          title: t(`revoke.${status}.title`),
          message: t(`revoke.${status}.message`, { name: name || email }),
          confirmLabel: t('revoke.confirm'),
        }}
        onAction={handleRevoke}
      />
    </EditorSection>
  );
}

export function MemberForm({ member, properties }) {
  const { t } = useTranslation('team');
  const isCurrentUser = member.id === useMembership().id;
  const [updateMember] = useUpdateMemberMutation();
  const editor = useEditor({
    values: { role: member.role, property_ids: member.property_ids },
    onSave: (_, changes) => updateMember({ id: member.id, ...changes }).unwrap(),
    getSavedMessage: () => t('saved'),
  });
  const role = useWatch({ control: editor.form.control, name: 'role' });

  return (
    <EditorScreen editor={editor} title={t('memberTitle')}>
      <MemberHeader member={member} />
      <AccessFields form={editor.form} properties={properties} />
      {isCurrentUser && role === 'staff' ? <Notice tone="pending" message={t('selfDemotion')} /> : null}
      {isCurrentUser ? null : <MemberActions member={member} onRevoked={editor.closeEditor} />}
    </EditorScreen>
  );
}
