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

const chooseNewUnits = (listings) => listings.map((listing) => [listing, { newUnitCount: 1 }]);

/** Keys `[listing, choice]` pairs by source name. A later pair replaces an earlier one. */
const indexChoices = (pairs) => new Map(pairs.map((pair) => [pair[0].source_name, pair]));

/** The owner's choice for each listing. The server's match applies until the owner changes it. */
export function useUnitChoices(flow, properties) {
  const { name: organisationName } = useOrganisation();
  const { report, unitAnswer } = flow;
  const hasUnits = properties.some(({ units }) => units.length > 0);
  const activeProperties = properties.filter(({ active }) => active);
  const [choicesByName, setChoicesByName] = useState(() =>
    indexChoices([...(hasUnits ? [] : chooseNewUnits(report.unmatched_units)), ...unitAnswer.choices]),
  );
  const [destination, setDestination] = useState(
    unitAnswer.destination ?? getDefaultDestination(report, activeProperties),
  );
  const addChoices = (pairs) => setChoicesByName(indexChoices([...choicesByName.values(), ...pairs]));

  function getChoice({ source_name: name }) {
    if (choicesByName.has(name)) return choicesByName.get(name)[1];
    return Object.hasOwn(report.unit_mapping, name) ? { unitIds: report.unit_mapping[name] } : undefined;
  }

  function submitChoices() {
    const choices = [...choicesByName.values()].filter(([, choice]) => choice);
    const options = buildUnitOptions(choices, { destination, properties, organisationName });
    flow.submitAnswer(options, { unitAnswer: { choices, destination } });
  }

  const listings = report.unmatched_units.length > 0 ? report.unmatched_units : listMatchedListings(flow);
  const openListings = listings.filter((listing) => !getChoice(listing));
  return {
    listings,
    openCount: openListings.length,
    getChoice,
    /** An undefined `choice` leaves the listing unanswered. */
    setChoice: (listing, choice) => addChoices([[listing, choice]]),
    chooseNewUnitsForRest: () => addChoices(chooseNewUnits(openListings)),
    needsDestination: listings.some((listing) => !listing.property_name && getChoice(listing)?.newUnitCount),
    destination,
    setDestination,
    submitChoices,
  };
}
