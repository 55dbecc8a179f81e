import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../features/editor/RecordLoader';
import { NewPropertyForm } from '../features/properties/NewPropertyForm';
import { PropertyForm } from '../features/properties/PropertyForm';
import { useProperty } from '../features/properties/propertyHooks';

export function PropertyEditorScreen({ route }) {
  const { t } = useTranslation('properties');
  const propertyId = route.params?.propertyId;
  const { query, property } = useProperty(propertyId);
  if (!propertyId) return <NewPropertyForm />;

  return (
    <RecordLoader title={t('property.editTitle')} query={query} record={property}>
      {() => <PropertyForm property={property} />}
    </RecordLoader>
  );
}
