import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../editor/EditorScreen';
import { EditorSection } from '../editor/EditorSection';
import { useEditor } from '../editor/useEditor';
import { useAddPropertyMutation } from './propertiesApi';
import { PropertyFields } from './PropertyFields';
import { createUnitPlan, listPlannedUnits } from './unitPlan';
import { UnitPlanFields } from './UnitPlanFields';

const LAYOUTS = ['whole', 'numbered', 'named'];

export function NewPropertyForm() {
  const { t } = useTranslation('properties');
  const [addProperty] = useAddPropertyMutation();
  const [defaultValues] = useState(() => ({
    id: randomUUID(),
    name: '',
    locality: '',
    ...createUnitPlan({ layout: 'whole', prefix: t('series.defaultPrefix') }),
  }));
  const editor = useEditor({
    defaultValues,
    onSave: ({ id, name, locality, ...plan }) =>
      addProperty({ id, name, locality, units: listPlannedUnits(plan, t('wholeUnitName')) }).unwrap(),
    getSavedMessage: ({ name }) => t('property.added', { name }),
  });

  return (
    <EditorScreen editor={editor} title={t('property.newTitle')} submitLabel={t('property.create')}>
      <PropertyFields form={editor.form} />
      <EditorSection>
        <UnitPlanFields form={editor.form} layouts={LAYOUTS} />
      </EditorSection>
    </EditorScreen>
  );
}
