import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, Stepper } from '../../components';
import { findUnit } from './unitOptions';

const OCCUPANCY_FIELDS = ['unit_id', 'adults', 'children'];

export function GuestCountFields({ form: { control }, properties, baseline }) {
  const { t } = useTranslation('bookingEditor');

  function getCapacityError(values) {
    const unit = findUnit(properties, values.unit_id);
    // A past stay remains editable after its unit's `max_guests` was lowered.
    const isUnchanged = baseline && OCCUPANCY_FIELDS.every((field) => values[field] === baseline[field]);
    if (!unit || isUnchanged || values.adults + values.children <= unit.max_guests) return undefined;
    return t('overCapacity', { name: unit.name, count: unit.max_guests });
  }

  const unitId = useWatch({ control, name: 'unit_id' });
  const { field: adults, fieldState: adultsState } = useController({
    control,
    name: 'adults',
    rules: { validate: (_, values) => getCapacityError(values) },
  });
  const { field: children, fieldState: childrenState } = useController({ control, name: 'children' });
  // The message follows all three values at once, and does not wait for Save.
  const serverError = [adultsState.error, childrenState.error].find(
    (error) => error?.type === 'over_capacity',
  );
  const error =
    getCapacityError({ unit_id: unitId, adults: adults.value, children: children.value }) ??
    serverError?.message;
  const stepperProps = { invalid: Boolean(error), className: 'flex-1' };

  return (
    <FieldFrame error={error}>
      <View className="flex-row gap-2.5">
        <Stepper
          label={t('fields.adults')}
          min={1}
          value={adults.value}
          onChange={adults.onChange}
          {...stepperProps}
        />
        <Stepper
          label={t('fields.children')}
          value={children.value}
          onChange={children.onChange}
          {...stepperProps}
        />
      </View>
    </FieldFrame>
  );
}
