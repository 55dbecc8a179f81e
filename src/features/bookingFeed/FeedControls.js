import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips, IconText, SearchField } from '../../components';
import { FEED_FILTERS } from './feedFilters';

const MAX_SEARCH_LENGTH = 100;

export function FeedControls({ searchText, onChangeSearchText, filter, onChangeFilter }) {
  const { t } = useTranslation('bookingFeed');
  const options = FEED_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }));

  return (
    <>
      <SearchField
        placeholder={t('search.placeholder')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      {searchText.trim() ? (
        <View className="min-h-11 justify-center">
          <IconText icon="calendar-outline">{t('search.coverage')}</IconText>
        </View>
      ) : (
        <FilterChips options={options} value={filter} onChange={onChangeFilter} />
      )}
    </>
  );
}
