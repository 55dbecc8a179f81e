import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routes';
import { EditorScreen } from '../editor/EditorScreen';
import { EditorSection } from '../editor/EditorSection';
import { useEditor } from '../editor/useEditor';
import { ArchiveButton } from './ArchiveButton';
import { DeletionSection } from './DeletionSection';
import { useDeletePropertyMutation, useEditPropertyMutation } from './propertiesApi';
import { PropertyFields } from './PropertyFields';

export function PropertyForm({ property }) {
  const { t } = useTranslation('properties');
  const { id, name, locality } = property;
  const [editProperty] = useEditPropertyMutation();
  const [deleteProperty] = useDeletePropertyMutation();
  const editor = useEditor({
    values: { name, locality },
    onSave: (_, changes) => editProperty({ id, ...changes }).unwrap(),
    getSavedMessage: () => t('property.saved'),
  });

  async function handleDelete() {
    await deleteProperty(id).unwrap();
    editor.closeEditor(ROUTES.properties);
  }

  return (
    <EditorScreen editor={editor} title={t('property.editTitle')}>
      <PropertyFields form={editor.form} />
      <EditorSection description={t(property.active ? 'archive.description' : 'archive.notice')}>
        <ArchiveButton property={property} />
      </EditorSection>
      <DeletionSection recordType="property" record={property} onDelete={handleDelete} />
    </EditorScreen>
  );
}
