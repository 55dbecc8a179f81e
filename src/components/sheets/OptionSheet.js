import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { toggleItem } from '../../utils/arrays';
import { joinDetails, matchesSearch } from '../../utils/text';
import { AppText } from '../AppText';
import { SearchField } from '../forms/SearchField';
import { BottomSheet } from './BottomSheet';
import { SheetRow } from './SheetRow';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

/** An option whose value is the query comes first: "EUR" also matches the name of CHE, "WIR Euro". */
function searchOptions(options, query) {
  const isExactMatch = (option) => String(option.value).toLowerCase() === query.trim().toLowerCase();
  const matches = options.filter((option) =>
    matchesSearch(joinDetails([option.label, option.description]), query),
  );
  return [...matches.filter(isExactMatch), ...matches.filter((option) => !isExactMatch(option))];
}

function OptionList({ options, value, multiple, onSelect, searchable, emptyMessage }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = query ? searchOptions(options, query) : options;

  function renderOption({ item: option }) {
    return (
      <SheetRow
        label={option.label}
        description={option.description}
        icon={option.icon}
        iconTone={option.iconTone}
        tone={option.tone}
        disabled={option.disabled}
        choiceRole={multiple ? 'checkbox' : 'radio'}
        selected={multiple ? value.includes(option.value) : option.value === value}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  return (
    <>
      {searchable ? <SearchField value={query} onChangeText={setQuery} className="mx-4 mb-2" /> : null}
      <FlatList
        role={multiple ? 'group' : 'radiogroup'}
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText tone="mutedText" align="center" className="px-4 py-8">
            {query ? t('search.noMatches') : emptyMessage}
          </AppText>
        }
      />
    </>
  );
}

/** With `multiple`, `value` is an array, `onSelect` receives the changed array, and the sheet stays open. */
export function OptionSheet({
  options,
  value,
  multiple = false,
  onSelect,
  onClose,
  searchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
  emptyMessage,
  ...sheetProps
}) {
  function selectOption(optionValue) {
    if (!multiple) onClose();
    onSelect(multiple ? toggleItem(value, optionValue) : optionValue);
  }

  // A searchable sheet has a fixed height, so that it does not move while the results change.
  return (
    <BottomSheet scrollable={false} fullHeight={searchable} onClose={onClose} {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        multiple={multiple}
        onSelect={selectOption}
        searchable={searchable}
        emptyMessage={emptyMessage}
      />
    </BottomSheet>
  );
}
