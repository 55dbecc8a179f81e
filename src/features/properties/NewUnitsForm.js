import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../editor/EditorScreen';
import { useEditor } from '../editor/useEditor';
import { useCreateUnitsMutation } from './propertiesApi';
import { createUnitPlan, getSeriesContinuation, listPlannedUnits } from './unitPlan';
import { UnitPlanFields } from './UnitPlanFields';

const LAYOUTS = ['numbered', 'named'];

export function NewUnitsForm({ property }) {
  const { t } = useTranslation('properties');
  const [createUnits] = useCreateUnitsMutation();
  // A retry after a lost response must pass validation and repeat its ids, so both outlive an attempt.
  const [takenNames] = useState(() => property.units.map(({ name }) => name));
  const unitIdsByName = useRef(new Map());

  function addUnitId(unit) {
    if (!unitIdsByName.current.has(unit.name)) unitIdsByName.current.set(unit.name, randomUUID());
    return { ...unit, id: unitIdsByName.current.get(unit.name) };
  }

  const continuation = getSeriesContinuation(takenNames);
  const editor = useEditor({
    defaultValues: createUnitPlan({
      layout: continuation ? 'numbered' : 'named',
      prefix: t('series.defaultPrefix'),
      ...continuation,
    }),
    onSave: (plan) =>
      createUnits({ property_id: property.id, units: listPlannedUnits(plan).map(addUnitId) }).unwrap(),
    getSavedMessage: (units) => t('units.added', { count: units.length }),
  });

  return (
    <EditorScreen editor={editor} title={t('units.add')} submitLabel={t('units.create')}>
      <UnitPlanFields form={editor.form} layouts={LAYOUTS} takenNames={takenNames} />
    </EditorScreen>
  );
}
