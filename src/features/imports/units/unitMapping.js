import { randomUUID } from 'expo-crypto';

import { i18n } from '../../../locales/i18n';
import { clampNumber } from '../../../utils/numbers';
import { MAX_GUEST_COUNT } from '../../properties/unitPlan';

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
  return clampNumber(listing.max_guest_count, MIN_DEFAULT_CAPACITY, MAX_GUEST_COUNT);
}

/** Airbnb and Vrbo list whole homes, as does a file with a property column and no unit column. */
export function getDefaultDestination({ source, column_mapping: columns }, activeProperties) {
  if (['airbnb', 'vrbo'].includes(source) || (columns.property && !columns.unit)) return SEPARATE_PROPERTIES;
  return activeProperties.length === 1 ? activeProperties[0].id : NEW_PROPERTY;
}

function resolveNames(listing, { destination, properties, organisationName }) {
  const wholePropertyName = i18n.t('properties:wholeUnitName');
  const unitName = listing.unit_name || wholePropertyName;
  const propertyId = listing.property_name ? listing.property_id : destination;
  const property = properties.find(({ id }) => id === propertyId);
  if (property) return { propertyId, propertyName: property.name, unitName };
  if (listing.property_name) return { propertyName: listing.property_name, unitName };
  if (destination === SEPARATE_PROPERTIES && listing.unit_name)
    return { propertyName: listing.unit_name, unitName: wholePropertyName };
  return { propertyName: organisationName, unitName };
}

function listUnitNames(name, count) {
  return count === 1 ? [name] : Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);
}

/**
 * Converts `[listing, choice]` pairs to import options. A property or unit whose name exists is reused.
 *
 * @returns {{unit_mapping: Record<string, string[]>, new_units: import('../../../api/baseApi').Schemas['PlannedUnit'][]}}
 */
export function buildUnitOptions(listingChoices, context) {
  const properties = context.properties.map(({ id, name, units }) => ({ id, name, units: [...units] }));
  const newUnits = [];

  function resolveProperty({ propertyId, propertyName }) {
    const name = truncateName(propertyName);
    const knownProperty = properties.find(({ id }) => id === propertyId) ?? findByName(properties, name);
    if (knownProperty) return knownProperty;
    const property = { id: randomUUID(), name, units: [] };
    properties.push(property);
    return property;
  }

  function resolveUnit(property, name, capacity) {
    const knownUnit = findByName(property.units, name);
    if (knownUnit) return knownUnit;
    const unit = { id: randomUUID(), name, max_guests: capacity };
    property.units.push(unit);
    newUnits.push({ ...unit, property_id: property.id, property_name: property.name });
    return unit;
  }

  function planListing(listing, newUnitCount) {
    const names = resolveNames(listing, context);
    const property = resolveProperty(names);
    return listUnitNames(truncateName(names.unitName), newUnitCount).map(
      (name) => resolveUnit(property, name, getCapacity(listing)).id,
    );
  }

  const mappingEntries = listingChoices.map(([listing, { unitIds, newUnitCount }]) => [
    listing.source_name,
    unitIds ?? planListing(listing, newUnitCount),
  ]);
  return { unit_mapping: Object.fromEntries(mappingEntries), new_units: newUnits };
}

/** The unit options without the new units, so that the server asks about their listings again. */
export function omitNewUnits({ unit_mapping: mapping = {}, new_units: newUnits = [] }) {
  const newUnitIds = new Set(newUnits.map(({ id }) => id));
  const entries = Object.entries(mapping).filter(([, unitIds]) => !unitIds.some((id) => newUnitIds.has(id)));
  return { unit_mapping: Object.fromEntries(entries), new_units: [] };
}
