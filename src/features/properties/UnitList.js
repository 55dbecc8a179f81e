import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  AppText,
  EmptyState,
  LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON,
  ListRow,
  SearchField,
  StatusPill,
} from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ROUTES } from '../../navigation/routes';
import { joinDetails, matchesSearch } from '../../utils/text';

export const MAX_UNIT_COUNT_WITHOUT_SEARCH = 12;

function UnitRow({ unit }) {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bed-outline"
      title={unit.name}
      subtitle={joinDetails([
        t('unit.capacity', { count: unit.max_guests }),
        unit.has_calendar_feed && t('feed.title'),
      ])}
      trailing={unit.active ? null : <StatusPill label={t('unit.inactive')} />}
      onPress={() => navigation.navigate(ROUTES.unitEditor, { unitId: unit.id })}
    />
  );
}

export function UnitList({ units, header, onRefresh }) {
  const { t } = useTranslation('properties');
  const [searchQuery, setSearchQuery] = useState('');
  const refreshProps = usePullToRefresh(onRefresh);
  const isSearchable = units.length > MAX_UNIT_COUNT_WITHOUT_SEARCH || searchQuery !== '';

  const emptyView = searchQuery ? (
    <AppText tone="mutedText" align="center" className="py-8">
      {t('common:search.noMatches')}
    </AppText>
  ) : (
    <EmptyState icon="bed-outline" title={t('units.empty.title')} message={t('units.empty.message')} />
  );

  return (
    <FlatList
      data={units.filter(({ name }) => matchesSearch(name, searchQuery))}
      renderItem={({ item }) => <UnitRow unit={item} />}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          {isSearchable ? (
            <SearchField placeholder={t('units.search')} value={searchQuery} onChangeText={setSearchQuery} />
          ) : null}
        </View>
      }
      ListEmptyComponent={emptyView}
      contentContainerStyle={LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      {...refreshProps}
    />
  );
}
