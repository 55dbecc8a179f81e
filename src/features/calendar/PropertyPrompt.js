import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, LIST_CONTENT_STYLE, ListRow, SkeletonList } from '../../components';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryView } from '../connectivity/QueryView';
import { usePropertiesQuery } from '../scope/scopeApi';
import { useScope } from '../scope/useScope';

/** Replaces the month view while the scope is all properties. */
export function PropertyPrompt() {
  const { t } = useTranslation('calendar');
  const query = usePropertiesQuery();
  const { properties, selectScope } = useScope();

  function renderProperty({ item: { id, name, locality } }) {
    return (
      <ListRow icon="business-outline" title={name} subtitle={locality} onPress={() => selectScope(id)} />
    );
  }

  return (
    <>
      <OfflineBanner query={query} />
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} className="p-4" />}>
        {() => (
          <FlatList
            data={properties}
            renderItem={renderProperty}
            ListHeaderComponent={
              <EmptyState
                icon="calendar-outline"
                title={t('propertyPrompt.title')}
                message={t('propertyPrompt.message')}
                className="-mb-12"
              />
            }
            contentContainerStyle={LIST_CONTENT_STYLE}
          />
        )}
      </QueryView>
    </>
  );
}
