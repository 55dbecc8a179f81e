import { i18n } from '../../../locales/i18n';
import { clampNumber } from '../../../utils/numbers';

/**
 * A listing is an `UnmatchedUnit` of a report. Its choice is `{ unitIds }`, where an empty list skips its
 * rows, or `{ newUnitCount }`.
 */

/** Destinations, besides a property's id, of new units whose listing names no property. */
export const SEPARATE_PROPERTIES = 'separate';
export const NEW_PROPERTY = 'new';

// Leaves room for a number suffix within the server's limit of 100.
const MAX_NAME_LENGTH = 96;
const MIN_DEFAULT_CAPACITY = 2;
const MAX_CAPACITY = 100;

const findByName = (records, name) =>
  records.find((record) => record.name.toLowerCase() === name.toLowerCase());

// Both ends stay, since listings of one kind often differ only in a trailing number.
function truncateName(name) {
  const characters = Array.from(name);
  if (characters.length <= MAX_NAME_LENGTH) return name;
  const endLength = MAX_NAME_LENGTH / 2;
  return [...characters.slice(0, endLength - 1), '…', ...characters.slice(-endLength)].join('');
}

export function getCapacity(listing) {
  return clampNumber(listing.max_guest_count, MIN_DEFAULT_CAPACITY, MAX_CAPACITY);
}

/** Airbnb and Vrbo list whole homes, as does a file with a property column and no unit column. */
export function getDefaultDestination({ source, column_mapping: columns }, activeProperties) {
  if (['airbnb', 'vrbo'].includes(source) || (columns.property && !columns.unit)) return SEPARATE_PROPERTIES;
  return activeProperties.length === 1 ? activeProperties[0].id : NEW_PROPERTY;
}

function resolveNames(listing, { destination, properties, organisationName }) {
  const wholePropertyName = i18n.t('imports:units.wholeProperty');
  const unitName = listing.unit_name || wholePropertyName;
  const propertyId = listing.property_name ? listing.property_id : destination;
  const property = properties.find(({ id }) => id === propertyId);
  if (property) return { property, propertyName: property.name, unitName };
  if (listing.property_name) return { propertyName: listing.property_name, unitName };
  if (destination === SEPARATE_PROPERTIES && listing.unit_name)
    return { propertyName: listing.unit_name, unitName: wholePropertyName };
  return { propertyName: organisationName, unitName };
}

function listUnitNames(name, count) {
  return count === 1 ? [name] : Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);
}

/**
 * Returns the records to create, grouped by property, and the `unit_mapping` that holds once they exist.
 * A record whose name exists is reused, and `getId(key)` is stable, so a retry creates nothing twice.
 */
export function planUnits(listings, choices, { getId, ...context }) {
  const groupsById = new Map();

  function getGroup({ property, propertyName }) {
    const name = truncateName(propertyName);
    const existing = property ?? findByName(context.properties, name);
    const id = existing?.id ?? getId(name.toLowerCase());
    if (!groupsById.has(id))
      groupsById.set(id, { id, name, isNew: !existing, existingUnits: existing?.units ?? [], units: [] });
    return groupsById.get(id);
  }

  function planListing(listing, newUnitCount) {
    const names = resolveNames(listing, context);
    const group = getGroup(names);
    return listUnitNames(truncateName(names.unitName), newUnitCount).map((name) => {
      const knownUnit = findByName(group.existingUnits, name) ?? findByName(group.units, name);
      if (knownUnit) return knownUnit.id;
      const id = getId(`${group.id}/${name}`);
      group.units.push({ id, name, max_guests: getCapacity(listing) });
      return id;
    });
  }

  const mappingEntries = listings
    .filter((listing) => choices.has(listing.source_name))
    .map((listing) => {
      const { unitIds, newUnitCount } = choices.get(listing.source_name);
      return [listing.source_name, unitIds ?? planListing(listing, newUnitCount)];
    });
  const groups = [...groupsById.values()].filter(({ units }) => units.length > 0);
  return {
    groups,
    unitMapping: Object.fromEntries(mappingEntries),
    newUnitCount: groups.reduce((total, { units }) => total + units.length, 0),
    newPropertyCount: groups.filter(({ isNew }) => isNew).length,
  };
}
