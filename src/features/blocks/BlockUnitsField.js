import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceChips, OptionSheet, PickerField } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';

const ALL_UNITS = 'all';
const MAX_CHIP_COUNT = 8;
const MAX_LISTED_NAME_COUNT = 3;

function describeSelection(units, unitIds, t) {
  if (unitIds.length === 0) return t('block.allUnitsChoice');
  if (unitIds.length > MAX_LISTED_NAME_COUNT) return t('common:unitCount', { count: unitIds.length });
  return units
    .filter(({ id }) => unitIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

/** Chooses the whole property or some of its units: chips for a few units, a searchable list for many. */
export function BlockUnitsField({ form, units }) {
  const { t } = useTranslation('calendar');
  const sheet = useDisclosure();
  const {
    field: { value: unitIds, onChange },
  } = useController({ control: form.control, name: 'unitIds' });
  const selectedValues = unitIds.length > 0 ? unitIds : [ALL_UNITS];
  const unitOptions = units.map(({ id, name }) => ({ value: id, label: name }));

  function changeSelection(values) {
    const hasChosenAll = unitIds.length > 0 && values.includes(ALL_UNITS);
    onChange(hasChosenAll ? [] : values.filter((value) => value !== ALL_UNITS));
  }

  if (units.length <= MAX_CHIP_COUNT) {
    return (
      <ChoiceChips
        multiple
        label={t('block.units')}
        options={[{ value: ALL_UNITS, label: t('block.all') }, ...unitOptions]}
        value={selectedValues}
        onChange={changeSelection}
      />
    );
  }

  const selectionText = describeSelection(units, unitIds, t);
  return (
    <>
      <PickerField label={t('block.units')} text={selectionText} onPress={sheet.open} />
      <OptionSheet
        multiple
        visible={sheet.isOpen}
        title={t('block.units')}
        subtitle={selectionText}
        options={[{ value: ALL_UNITS, label: t('block.allUnitsChoice') }, ...unitOptions]}
        value={selectedValues}
        footer={<Button label={t('common:actions.done')} onPress={sheet.close} />}
        onSelect={changeSelection}
        onClose={sheet.close}
      />
    </>
  );
}
