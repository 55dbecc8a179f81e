import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../features/editor/RecordLoader';
import { NewUnitsForm } from '../features/properties/NewUnitsForm';
import { useProperty } from '../features/properties/propertyHooks';

export function UnitCreateScreen({ route }) {
  const { t } = useTranslation('properties');
  const { query, property } = useProperty(route.params.propertyId);
  return (
    <RecordLoader title={t('units.add')} query={query} record={property}>
      {() => <NewUnitsForm property={property} />}
    </RecordLoader>
  );
}
