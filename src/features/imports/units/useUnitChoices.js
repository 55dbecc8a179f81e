import { useState } from 'react';

import { useOrganisation } from '../../session/sessionHooks';
import { getDefaultDestination, buildUnitOptions } from './unitMapping';

/** The listings that the report matched. One that was never asked about has only its name. */
function listMatchedListings({ report, listings, options }) {
  const askedListingsByName = new Map(listings.map((listing) => [listing.source_name, listing]));
  const newUnitIds = new Set(options.new_units?.map(({ id }) => id));
  return Object.entries(report.unit_mapping).flatMap(([name, unitIds]) => {
    if (askedListingsByName.has(name)) return askedListingsByName.get(name);
    // Any other name that reaches a new unit is a second spelling of an asked listing.
    return unitIds.some((id) => newUnitIds.has(id)) ? [] : { source_name: name };
  });
}

const chooseNewUnits = (listings) => listings.map(({ source_name }) => [source_name, { newUnitCount: 1 }]);

/** The owner's choice for each listing. The server's match applies until the owner changes it. */
export function useUnitChoices(flow, properties) {
  const { name: organisationName } = useOrganisation();
  const { report, unitAnswer } = flow;
  const hasUnits = properties.some(({ units }) => units.length > 0);
  const activeProperties = properties.filter(({ active }) => active);
  const [choicesByName, setChoicesByName] = useState(
    () => new Map([...(hasUnits ? [] : chooseNewUnits(report.unmatched_units)), ...unitAnswer.choices]),
  );
  const [destination, setDestination] = useState(
    unitAnswer.destination ?? getDefaultDestination(report, activeProperties),
  );
  const addChoices = (entries) => setChoicesByName(new Map([...choicesByName, ...entries]));
  const matchedListings = listMatchedListings(flow);

  function getChoice({ source_name: name }) {
    if (choicesByName.has(name)) return choicesByName.get(name);
    return Object.hasOwn(report.unit_mapping, name) ? { unitIds: report.unit_mapping[name] } : undefined;
  }

  function submitChoices() {
    const listingChoices = [...matchedListings, ...report.unmatched_units]
      .map((listing) => [listing, choicesByName.get(listing.source_name)])
      .filter(([, choice]) => choice);
    const options = buildUnitOptions(listingChoices, { destination, properties, organisationName });
    flow.submitAnswer(options, { unitAnswer: { choices: [...choicesByName], destination } });
  }

  const listings = report.unmatched_units.length > 0 ? report.unmatched_units : matchedListings;
  const openListings = listings.filter((listing) => !getChoice(listing));
  return {
    listings,
    openCount: openListings.length,
    getChoice,
    /** An undefined `choice` leaves the listing unanswered. */
    setChoice: (listing, choice) => addChoices([[listing.source_name, choice]]),
    chooseNewUnitsForRest: () => addChoices(chooseNewUnits(openListings)),
    needsDestination: listings.some((listing) => !listing.property_name && getChoice(listing)?.newUnitCount),
    destination,
    setDestination,
    submitChoices,
  };
}
