import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText, BottomSheet, Button, SearchField, SheetRow, Stepper } from '../../../components';
import { joinDetails, matchesSearch } from '../../../utils/text';
import { MAX_UNIT_COUNT_WITHOUT_SEARCH } from '../../properties/UnitList';

const MAX_NEW_UNIT_COUNT = 100;

function OtherChoices({ listing, choice, onChange }) {
  const { t } = useTranslation('imports');
  const newUnitCount = choice?.newUnitCount;
  return (
    <>
      {listing.row_count ? (
        <SheetRow
          icon="add-circle-outline"
          label={t('units.sheet.create')}
          selected={Boolean(newUnitCount)}
          onPress={() => onChange({ newUnitCount: newUnitCount ?? 1 })}
        />
      ) : null}
      {newUnitCount ? (
        <Stepper
          label={t('units.sheet.count')}
          hint={t('units.sheet.countHint')}
          min={1}
          max={MAX_NEW_UNIT_COUNT}
          value={newUnitCount}
          onChange={(count) => onChange({ newUnitCount: count })}
          className="mx-4 my-2"
        />
      ) : null}
      <SheetRow
        icon="remove-circle-outline"
        label={t('units.sheet.skip')}
        selected={choice?.unitIds?.length === 0}
        onPress={() => onChange({ unitIds: [] })}
      />
    </>
  );
}

function ListingChoices({ listing, units, choice, onChange }) {
  const { t } = useTranslation('imports');
  const [query, setQuery] = useState('');
  const unitIds = choice?.unitIds ?? [];
  const isCandidate = (unit) => Boolean(listing.candidate_unit_ids?.includes(unit.id));
  const matchingUnits = units
    .filter((unit) => matchesSearch(`${unit.name} ${unit.propertyName}`, query))
    .sort((first, second) => isCandidate(second) - isCandidate(first));

  function toggleUnit({ id }) {
    const nextIds = unitIds.includes(id) ? unitIds.filter((unitId) => unitId !== id) : [...unitIds, id];
    onChange(nextIds.length > 0 ? { unitIds: nextIds } : undefined);
  }

  const unitsHeader = (
    <View className="mx-4 mb-1 mt-2 gap-0.5 border-t border-border pt-3">
      <AppText variant="rowTitle">{t('units.sheet.existing')}</AppText>
      <AppText variant="caption" tone="mutedText">
        {t('units.sheet.existingHint')}
      </AppText>
      {units.length > MAX_UNIT_COUNT_WITHOUT_SEARCH ? (
        <SearchField value={query} onChangeText={setQuery} className="mt-2" />
      ) : null}
    </View>
  );

  return (
    <FlatList
      data={matchingUnits}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <OtherChoices listing={listing} choice={choice} onChange={onChange} />
          {units.length > 0 ? unitsHeader : null}
        </>
      }
      renderItem={({ item: unit }) => (
        <SheetRow
          choiceRole="checkbox"
          icon="bed-outline"
          label={unit.name}
          description={joinDetails([
            unit.propertyName,
            t('properties:unit.capacity', { count: unit.max_guests }),
          ])}
          selected={unitIds.includes(unit.id)}
          onPress={() => toggleUnit(unit)}
        />
      )}
    />
  );
}

/** Chooses where the rows of `listing` go. A null `listing` closes the sheet. */
export function ListingSheet({ listing, onClose, ...choiceProps }) {
  const { t } = useTranslation('imports');
  return (
    <BottomSheet
      visible={Boolean(listing)}
      title={listing?.source_name || t('units.unnamed')}
      subtitle={t('units.sheet.subtitle')}
      scrollable={false}
      fullHeight={choiceProps.units.length > MAX_UNIT_COUNT_WITHOUT_SEARCH}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {listing ? <ListingChoices listing={listing} {...choiceProps} /> : null}
    </BottomSheet>
  );
}
