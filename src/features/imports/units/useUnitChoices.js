import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useOrganisation } from '../../session/sessionHooks';
import { getDefaultDestination, planUnits } from './unitPlan';

function createIdCache() {
  const idsByKey = new Map();
  return (key) => {
    if (!idsByKey.has(key)) idsByKey.set(key, randomUUID());
    return idsByKey.get(key);
  };
}

/** The unmatched listings, or when there are none, all of them. One that matched by name has no details. */
function listListings({ report, listings }) {
  if (report.unmatched_units.length > 0) return report.unmatched_units;
  const listingsByName = new Map(listings.map((listing) => [listing.source_name, listing]));
  return Object.keys(report.unit_mapping).map((name) => listingsByName.get(name) ?? { source_name: name });
}

function chooseNewUnits(listings) {
  return listings.map((listing) => [listing.source_name, { newUnitCount: 1 }]);
}

function createInitialChoices(report, properties) {
  const hasUnits = properties.some(({ units }) => units.length > 0);
  const matches = Object.entries(report.unit_mapping).map(([name, unitIds]) => [name, { unitIds }]);
  return new Map([...matches, ...(hasUnits ? [] : chooseNewUnits(report.unmatched_units))]);
}

/** The owner's choice for each listing, and the plan that results. */
export function useUnitChoices(flow, properties) {
  const { name: organisationName } = useOrganisation();
  const activeProperties = properties.filter(({ active }) => active);
  const [getId] = useState(createIdCache);
  const [choices, setChoices] = useState(() => createInitialChoices(flow.report, properties));
  const [destination, setDestination] = useState(() => getDefaultDestination(flow.report, activeProperties));
  const listings = listListings(flow);
  const openListings = listings.filter((listing) => !choices.has(listing.source_name));

  /** An undefined `choice` leaves the listing unanswered. */
  function setChoice(listing, choice) {
    const nextChoices = new Map(choices);
    if (choice) nextChoices.set(listing.source_name, choice);
    else nextChoices.delete(listing.source_name);
    setChoices(nextChoices);
  }

  return {
    listings,
    openCount: openListings.length,
    choices,
    setChoice,
    chooseNewUnitsForRest: () => setChoices(new Map([...choices, ...chooseNewUnits(openListings)])),
    needsDestination: listings.some(
      (listing) => !listing.property_name && choices.get(listing.source_name)?.newUnitCount,
    ),
    destination,
    setDestination,
    plan: planUnits(listings, choices, { destination, properties, organisationName, getId }),
  };
}
