import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, SelectField } from '../../components';
import { joinDetails } from '../../utils/text';
import { useGetAvailabilityQuery } from '../bookings/bookingsApi';
import { ConflictNotice } from '../bookings/ConflictNotice';
import { ALL_PROPERTIES } from '../scope/scopeRules';
import { findUnit, listUnitChoices } from './unitOptions';

const AVAILABILITY_ICONS = { free: 'checkmark-circle-outline', taken: 'remove-circle-outline' };

function toOption({ id, name, max_guests, propertyName, isFree }, t) {
  const availability = isFree === undefined ? undefined : isFree ? 'free' : 'taken';
  return {
    value: id,
    label: t('units.label', { name, count: max_guests }),
    description: joinDetails([availability && t(`units.${availability}`), propertyName]),
    icon: AVAILABILITY_ICONS[availability],
  };
}

function describeAvailability({ freeUnits, propertyId, unitId }, t) {
  if (unitId) return t('units.selectedFree');
  if (freeUnits.length === 0) return t('units.noneFree');
  const count = freeUnits.filter((unit) => !propertyId || unit.property_id === propertyId).length;
  return count > 0 ? t('units.freeCount', { count }) : t('units.freeElsewhere', { count: freeUnits.length });
}

/** Offers the units that are free on the form's dates, in every property that the member can access. */
export function UnitField({ form, properties, baseline, conflictError, onChange }) {
  const { t } = useTranslation('bookingEditor');
  const { control } = form;
  const [propertyId, from, to] = useWatch({ control, name: ['property_id', 'check_in', 'check_out'] });
  const { field, fieldState } = useController({
    control,
    name: 'unit_id',
    rules: { required: t('required.unit_id') },
  });
  const { currentData: freeUnits, isError } = useGetAvailabilityQuery({
    scope: ALL_PROPERTIES,
    from,
    to,
    exclude_booking_id: baseline?.id,
  });

  const selection = { properties, freeUnits, propertyId, unitId: field.value };
  const choices = listUnitChoices(selection);
  const takenUnit = choices.find(({ id, isFree }) => id === field.value && isFree === false);
  // A stay that was moved midway holds its current unit for only some of its nights.
  const isSavedStay =
    baseline?.unit_id === field.value && baseline.check_in === from && baseline.check_out === to;
  const showsWarning = takenUnit && !isSavedStay && !conflictError;

  function getHint() {
    if (takenUnit || conflictError || isSavedStay) return undefined;
    if (isError) return t('units.unknown');
    return freeUnits ? describeAvailability(selection, t) : t('units.checking');
  }

  function changeUnit(unitId) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('property_id', findUnit(properties, unitId).property_id, options);
    field.onChange(unitId);
    onChange();
  }

  return (
    <View className="gap-2">
      <SelectField
        label={t('fields.unit_id')}
        options={choices.map((choice) => toOption(choice, t))}
        emptyMessage={t('units.none')}
        value={field.value}
        hint={getHint()}
        error={fieldState.error?.message}
        invalid={Boolean(conflictError)}
        onChange={changeUnit}
      />
      <ConflictNotice error={conflictError} />
      {showsWarning ? (
        <Notice tone="pending" message={t('units.selectedTaken', { name: takenUnit.name })} />
      ) : null}
    </View>
  );
}
