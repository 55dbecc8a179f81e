import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '../../components';
import { NameField } from '../editor/NameField';
import { GuestCountField } from './GuestCountField';
import { createNamedUnit, findTakenName } from './unitPlan';

/** One row for each unit that has a name of its own. */
export function NamedUnitFields({ form, takenNames }) {
  const { t } = useTranslation('properties');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'namedUnits' });

  function renderRow({ id }, index) {
    const number = index + 1;

    function validateName(name, { namedUnits }) {
      const earlierNames = namedUnits.slice(0, index).map((unit) => unit.name);
      return !findTakenName([name], [...takenNames, ...earlierNames]) || t('named.taken');
    }

    return (
      <View key={id} className="flex-row items-start gap-2">
        <NameField
          form={form}
          name={`namedUnits.${index}.name`}
          validate={validateName}
          label={t('named.name', { number })}
          placeholder={index === 0 ? t('named.placeholder') : undefined}
          className="flex-1"
        />
        <GuestCountField form={form} name={`namedUnits.${index}.max_guests`} className="w-28" />
        {fields.length > 1 ? (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('named.remove', { number })}
            onPress={() => remove(index)}
            className="-ml-1 -mr-3 mt-6"
          />
        ) : null}
      </View>
    );
  }

  return (
    <>
      {fields.map(renderRow)}
      <Button
        label={t('named.add')}
        icon="add"
        variant="secondary"
        compact
        onPress={() => append(createNamedUnit())}
      />
    </>
  );
}
