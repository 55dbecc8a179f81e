import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceChips } from '../../components';
import { GuestCountField } from './GuestCountField';
import { NamedUnitFields } from './NamedUnitFields';
import { UnitSeriesFields } from './UnitSeriesFields';

/** The fields of a unit plan. `takenNames` are the names of the property's saved units. */
export function UnitPlanFields({ form, layouts, takenNames = [] }) {
  const { t } = useTranslation('properties');
  const layout = useWatch({ control: form.control, name: 'layout' });

  return (
    <>
      <FormChoiceChips
        form={form}
        name="layout"
        label={t('layout.label')}
        hint={t(`layout.${layout}.hint`)}
        options={layouts.map((value) => ({ value, label: t(`layout.${value}.label`) }))}
      />
      {layout === 'whole' ? <GuestCountField form={form} name="villaGuestCount" className="w-1/2" /> : null}
      {layout === 'numbered' ? <UnitSeriesFields form={form} takenNames={takenNames} /> : null}
      {layout === 'named' ? <NamedUnitFields form={form} takenNames={takenNames} /> : null}
    </>
  );
}
