import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { displayToast } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { ActionButton } from '../editor/ActionButton';
import { EditorScreen } from '../editor/EditorScreen';
import { EditorSection } from '../editor/EditorSection';
import { useEditor } from '../editor/useEditor';
import { ArchiveButton } from './ArchiveButton';
import { useDeletePropertyMutation, useUpdatePropertyMutation } from './propertiesApi';
import { PropertyFields } from './PropertyFields';

export function PropertyForm({ property }) {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const { id, name, locality } = property;
  const [updateProperty] = useUpdatePropertyMutation();
  const [deleteProperty] = useDeletePropertyMutation();
  const editor = useEditor({
    values: { name, locality },
    onSave: (_, changes) => updateProperty({ id, ...changes }).unwrap(),
    onSaved() {
      navigation.goBack();
      displayToast({ message: t('property.saved') });
    },
  });

  async function handleDelete() {
    await deleteProperty(id).unwrap();
    editor.allowLeaving();
    navigation.popTo(ROUTES.properties);
    displayToast({ message: t('deleted', { name }) });
  }

  return (
    <EditorScreen editor={editor} title={t('property.editTitle')}>
      <PropertyFields form={editor.form} />
      <EditorSection description={t(property.active ? 'archive.description' : 'archive.notice')}>
        <ArchiveButton property={property} />
      </EditorSection>
      <EditorSection description={property.has_bookings && t('property.delete.hasBookings')}>
        {property.has_bookings ? null : (
          <ActionButton
            label={t('property.delete.action')}
            icon="trash-outline"
            variant="dangerOutline"
            confirmation={{
              title: t('deleteTitle', { name }),
              message: t('property.delete.message'),
              confirmLabel: t('common:actions.delete'),
            }}
            onAction={handleDelete}
          />
        )}
      </EditorSection>
    </EditorScreen>
  );
}
