import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LIST_CONTENT_STYLE, SkeletonList } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { QueryView } from '../../connectivity/QueryView';
import { usePropertiesQuery } from '../../scope/scopeApi';
import { ImportFrame } from '../ImportFrame';
import { AnswerRow, describeMatch, describeOmission } from '../questions/AnswerRow';
import { QuestionFrame } from '../questions/QuestionFrame';
import { ListingSheet } from './ListingSheet';
import { getCapacity } from './unitMapping';
import { UnitsHeader } from './UnitsHeader';
import { useUnitChoices } from './useUnitChoices';

function ListingRow({ listing, choice, units, onPress }) {
  const { t } = useTranslation('imports');

  function describeChoice({ unitIds, newUnitCount }) {
    if (newUnitCount) {
      const capacity = t('properties:unit.capacity', { count: getCapacity(listing) });
      const text = joinDetails([t('units.newUnits', { count: newUnitCount }), capacity]);
      return { icon: 'add-circle', text, tone: 'inHouse' };
    }
    if (unitIds.length === 0) return describeOmission(t('units.skipped'));
    const chosenUnits = units.filter(({ id }) => unitIds.includes(id));
    const propertyNames = new Set(chosenUnits.map(({ propertyName }) => propertyName));
    return describeMatch(joinDetails([...propertyNames, chosenUnits.map(({ name }) => name).join(', ')]));
  }

  return (
    <AnswerRow
      title={listing.source_name || t('units.unnamed')}
      detail={listing.row_count && t('rowCount', { count: listing.row_count })}
      answer={choice && describeChoice(choice)}
      onPress={onPress}
    />
  );
}

function UnitsForm({ flow, properties }) {
  const { t } = useTranslation('imports');
  const unitChoices = useUnitChoices(flow, properties);
  const { listings, openCount, getChoice, setChoice, submitChoices } = unitChoices;
  const [openListing, setOpenListing] = useState(null);
  const units = properties.flatMap((property) =>
    property.units.map((unit) => ({ ...unit, propertyName: property.name })),
  );

  return (
    <QuestionFrame
      flow={flow}
      incompleteReason={openCount > 0 ? t('units.incomplete', { count: openCount }) : undefined}
      onSubmit={submitChoices}
    >
      <FlatList
        data={listings}
        keyExtractor={({ source_name }) => `listing:${source_name}`}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={<UnitsHeader flow={flow} unitChoices={unitChoices} />}
        renderItem={({ item: listing }) => (
          <ListingRow
            listing={listing}
            choice={getChoice(listing)}
            units={units}
            onPress={() => setOpenListing(listing)}
          />
        )}
      />
      <ListingSheet
        listing={openListing}
        units={units}
        choice={openListing && getChoice(openListing)}
        onChange={(choice) => setChoice(openListing, choice)}
        onClose={() => setOpenListing(null)}
      />
    </QuestionFrame>
  );
}

export function UnitsStep({ flow }) {
  const query = usePropertiesQuery();
  if (query.currentData) return <UnitsForm flow={flow} properties={query.currentData} />;
  return (
    <ImportFrame>
      <QueryView query={query} skeleton={<SkeletonList className="p-4" />} />
    </ImportFrame>
  );
}
