import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../editor/EditorScreen';
import { EditorSection } from '../editor/EditorSection';
import { useEditor } from '../editor/useEditor';
import { useRefreshedPropertiesQuery } from '../properties/propertyHooks';
import { useOrganisation } from '../session/sessionHooks';
import { useMembersQuery } from '../team/teamApi';
import { LeaveOrganisationButton } from './LeaveOrganisationButton';
import { OrganisationFields } from './OrganisationFields';
import { useUpdateOrganisationMutation } from './organisationsApi';

export function OrganisationForm() {
  const { t } = useTranslation('settings');
  const { id, name, currency, timezone } = useOrganisation();
  const { currentData: properties = [] } = useRefreshedPropertiesQuery();
  const hasBookings = properties.some((property) => property.has_bookings);
  const { currentData: members = [] } = useMembersQuery();
  const isOnlyOwner =
    members.filter(({ role, status }) => role === 'owner' && status === 'active').length === 1;
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const editor = useEditor({
    values: { name, currency, timezone },
    onSave: (_, changes) => updateOrganisation({ id, ...changes }).unwrap(),
    getSavedMessage: () => t('organisation.saved'),
  });

  // A currency that was chosen just before the first booking arrived must remain changeable, to be undone.
  const isCurrencyLocked = hasBookings && !editor.form.formState.dirtyFields.currency;

  return (
    <EditorScreen editor={editor} title={t('organisation.title')}>
      <OrganisationFields form={editor.form} isCurrencyLocked={isCurrencyLocked} />
      <EditorSection>
        <LeaveOrganisationButton disabledReason={isOnlyOwner ? t('leave.onlyOwner') : undefined} />
      </EditorSection>
    </EditorScreen>
  );
}
