import { useTranslation } from 'react-i18next';

import { FormSwitchField } from '../../components';
import { EditorScreen } from '../editor/EditorScreen';
import { NameField } from '../editor/NameField';
import { useEditor } from '../editor/useEditor';
import { CalendarFeedSection } from './CalendarFeedSection';
import { DeletionSection } from './DeletionSection';
import { GuestCountField } from './GuestCountField';
import { useDeleteUnitMutation, useUpdateUnitMutation } from './propertiesApi';
import { ServiceDateField } from './ServiceDateField';

export function UnitForm({ unit }) {
  const { t } = useTranslation('properties');
  const { id, name, max_guests, in_service_from, active } = unit;
  const [updateUnit] = useUpdateUnitMutation();
  const [deleteUnit] = useDeleteUnitMutation();
  const editor = useEditor({
    values: { name, max_guests, in_service_from, active },
    onSave: (_, changes) => updateUnit({ id, ...changes }).unwrap(),
    getSavedMessage: () => t('unit.saved'),
  });
  const { form } = editor;

  async function handleDelete() {
    await deleteUnit(id).unwrap();
    editor.closeEditor();
  }

  return (
    <EditorScreen editor={editor} title={t('unit.title')}>
      <NameField form={form} label={t('unit.name')} />
      <GuestCountField form={form} name="max_guests" className="w-1/2" />
      <ServiceDateField form={form} />
      <FormSwitchField
        form={form}
        name="active"
        label={t('unit.active')}
        description={t('unit.activeHint')}
      />
      <CalendarFeedSection unit={unit} />
      <DeletionSection recordType="unit" record={unit} onDelete={handleDelete} />
    </EditorScreen>
  );
}
