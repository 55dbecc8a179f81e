import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../features/editor/RecordLoader';
import { useRefreshedPropertiesQuery } from '../features/properties/propertyHooks';
import { UnitForm } from '../features/properties/UnitForm';

export function UnitEditorScreen({ route }) {
  const { t } = useTranslation('properties');
  const query = useRefreshedPropertiesQuery();
  const unit = query.currentData?.flatMap(({ units }) => units).find(({ id }) => id === route.params.unitId);
  return (
    <RecordLoader title={t('unit.title')} query={query} record={unit}>
      {() => <UnitForm unit={unit} />}
    </RecordLoader>
  );
}
