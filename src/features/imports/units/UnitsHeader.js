import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, SelectField } from '../../../components';
import { useScope } from '../../scope/useScope';
import { useOrganisation } from '../../session/sessionHooks';
import { QuestionHeading } from '../questions/QuestionFrame';
import { NEW_PROPERTY, SEPARATE_PROPERTIES } from './unitMapping';

function DestinationField(fieldProps) {
  const { t } = useTranslation('imports');
  const { properties } = useScope();
  const { name } = useOrganisation();
  const options = [
    ...properties.map((property) => ({ value: property.id, label: property.name })),
    ...[NEW_PROPERTY, SEPARATE_PROPERTIES].map((value) => ({
      value,
      label: t(`units.destination.${value}.label`, { name }),
      description: t(`units.destination.${value}.description`),
    })),
  ];
  return <SelectField label={t('units.destination.label')} options={options} {...fieldProps} />;
}

export function UnitsHeader({ flow, unitChoices }) {
  const { t } = useTranslation('imports');
  const { openCount, needsDestination, destination, setDestination, chooseNewUnitsForRest } = unitChoices;
  const { unit: unitHeader, property: propertyHeader } = flow.report.column_mapping;
  return (
    <View className="gap-3">
      <QuestionHeading flow={flow} title={t('units.title')} message={t('units.message')} />
      {unitHeader || propertyHeader ? null : (
        <Notice
          tone="neutral"
          message={t('units.noColumn')}
          actionLabel={t('units.chooseColumn')}
          onAction={() => flow.openStep('columns')}
        />
      )}
      {openCount > 1 && flow.report.unmatched_units.length > 0 ? (
        <Button
          variant="secondary"
          icon="add"
          label={t('units.createRest', { count: openCount })}
          onPress={chooseNewUnitsForRest}
        />
      ) : null}
      {needsDestination ? <DestinationField value={destination} onChange={setDestination} /> : null}
    </View>
  );
}
