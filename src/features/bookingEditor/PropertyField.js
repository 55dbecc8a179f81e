import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components';
import { getOnlyUnitId } from './unitOptions';

export function PropertyField({ form, properties, onChange }) {
  const { t } = useTranslation('bookingEditor');
  const { field, fieldState } = useController({
    control: form.control,
    name: 'property_id',
    rules: { required: t('required.property_id') },
  });
  const options = properties
    .filter(({ id, active }) => active || id === field.value)
    .map(({ id, name, locality }) => ({ value: id, label: name, description: locality }));

  function changeProperty(propertyId) {
    if (propertyId === field.value) return;
    const unitId = getOnlyUnitId(properties.find(({ id }) => id === propertyId));
    field.onChange(propertyId);
    form.setValue('unit_id', unitId, { shouldDirty: true, shouldValidate: unitId !== null });
    onChange();
  }

  return (
    <SelectField
      label={t('fields.property_id')}
      options={options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={changeProperty}
    />
  );
}
