import { useWatch } from 'react-hook-form';

import { GuestCountField } from './GuestCountField';
import { LayoutField } from './LayoutField';
import { NamedUnitFields } from './NamedUnitFields';
import { UnitSeriesFields } from './UnitSeriesFields';

/** The fields of a unit plan. `takenNames` are the names of the property's saved units. */
export function UnitPlanFields({ form, layouts, takenNames = [] }) {
  const layout = useWatch({ control: form.control, name: 'layout' });

  return (
    <>
      <LayoutField form={form} layouts={layouts} />
      {layout === 'whole' ? <GuestCountField form={form} name="villaGuestCount" className="w-1/2" /> : null}
      {layout === 'numbered' ? <UnitSeriesFields form={form} takenNames={takenNames} /> : null}
      {layout === 'named' ? <NamedUnitFields form={form} takenNames={takenNames} /> : null}
    </>
  );
}
