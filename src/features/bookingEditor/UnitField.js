import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, SelectField } from '../../components';
import { joinDetails } from '../../utils/text';
import { useBlockSheets } from '../blocks/useBlockSheets';
import { useGetAvailabilityQuery } from '../bookings/bookingsApi';
import { ConflictNotice } from '../bookings/ConflictNotice';
import { ALL_PROPERTIES } from '../scope/scopeRules';
import { useToday } from '../session/sessionHooks';
import { findUnit, listUnitChoices } from './unitOptions';

const OPTION_APPEARANCES = {
  free: { icon: 'checkmark-circle', iconTone: 'positive' },
  taken: { icon: 'remove-circle-outline', tone: 'mutedText' },
};

function toOption({ id, name, max_guests, propertyName, isFree }, t) {
  const option = {
    value: id,
    label: t('units.label', { name, count: max_guests }),
    description: propertyName,
  };
  if (isFree === undefined) return option;
  const availability = isFree ? 'free' : 'taken';
  const description = joinDetails([t(`units.${availability}`), propertyName]);
  return { ...option, description, ...OPTION_APPEARANCES[availability] };
}

function describeAvailability({ freeUnits, propertyId, unitId }, t) {
  if (unitId) return t('units.selectedFree');
  if (freeUnits.length === 0) return t('units.noneFree');
  const count = freeUnits.filter((unit) => !propertyId || unit.property_id === propertyId).length;
  return count > 0 ? t('units.freeCount', { count }) : t('units.freeElsewhere', { count: freeUnits.length });
}

/** Offers the units that are free on the form's dates, in any of `properties`. */
export function UnitField({ form, properties, baseline, conflictError, onChange }) {
  const { t } = useTranslation('bookingEditor');
  const { control } = form;
  const [propertyId, checkIn, checkOut] = useWatch({
    control,
    name: ['property_id', 'check_in', 'check_out'],
  });
  const { field, fieldState } = useController({
    control,
    name: 'unit_id',
    rules: { required: t('required.unit_id') },
  });
  const today = useToday();
  const { openBlockById, blockSheets } = useBlockSheets();
  // An in-house guest changes unit from tonight, so earlier nights need not be free.
  const isMidStay = baseline?.status === 'in_house' && checkIn < today && today < checkOut;
  const { currentData: freeUnits, isError } = useGetAvailabilityQuery({
    scope: properties.length === 1 ? properties[0].id : ALL_PROPERTIES,
    from: isMidStay ? today : checkIn,
    to: checkOut,
    exclude_booking_id: baseline?.id,
  });

  const selection = { properties, freeUnits, propertyId, unitId: field.value };
  const choices = listUnitChoices(selection);
  const takenUnit = choices.find(({ id, isFree }) => id === field.value && isFree === false);
  // A stay that was moved midway holds its current unit for only some of its nights.
  const isSavedStay =
    baseline?.unit_id === field.value && baseline.check_in === checkIn && baseline.check_out === checkOut;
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
      <ConflictNotice error={conflictError} onBeforeView={onChange} onViewBlock={openBlockById} />
      {showsWarning ? (
        <Notice tone="pending" message={t('units.selectedTaken', { name: takenUnit.name })} />
      ) : null}
      {blockSheets}
    </View>
  );
}
