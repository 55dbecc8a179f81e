import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow } from '../components';
import { RecordListScreen } from '../features/editor/RecordListScreen';
import { describeProperty } from '../features/properties/propertySummary';
import { usePropertiesQuery } from '../features/scope/scopeApi';
import { ROUTES } from '../navigation/routes';

export function PropertiesScreen({ navigation }) {
  const { t } = useTranslation('properties');
  const query = usePropertiesQuery();
  const openNewProperty = () => navigation.navigate(ROUTES.propertyEditor);

  function renderProperty(property) {
    return (
      <ListRow
        icon={property.active ? 'business-outline' : 'archive-outline'}
        title={property.name}
        subtitle={describeProperty(property)}
        onPress={() => navigation.navigate(ROUTES.propertyOverview, { propertyId: property.id })}
      />
    );
  }

  return (
    <RecordListScreen
      title={t('title')}
      query={query}
      sections={[
        { title: t('sections.active'), includesRecord: ({ active }) => active },
        { title: t('sections.archived'), includesRecord: ({ active }) => !active },
      ]}
      renderRecord={renderProperty}
      addLabel={t('scope:noProperties.action')}
      onAdd={query.currentData?.length > 0 ? openNewProperty : undefined}
      ListEmptyComponent={
        <EmptyState
          icon="business-outline"
          title={t('scope:noProperties.title')}
          message={t('scope:noProperties.message')}
          actionLabel={t('scope:noProperties.action')}
          onAction={openNewProperty}
        />
      }
    />
  );
}
