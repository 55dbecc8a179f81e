/** The id of the property's only active unit, or null. */
export function getOnlyUnitId(property) {
  const activeUnits = property?.units.filter(({ active }) => active) ?? [];
  return activeUnits.length === 1 ? activeUnits[0].id : null;
}

/** An in-house guest who has stayed a night can change unit, but not property. */
export function listAllowedProperties(properties, booking, today) {
  const hasStayedNight = booking?.status === 'in_house' && booking.check_in < today;
  return hasStayedNight ? properties.filter(({ id }) => id === booking.property_id) : properties;
}

export function findUnit(properties, unitId) {
  return properties.flatMap(({ units }) => units).find(({ id }) => id === unitId);
}

/**
 * Lists the units to offer: the free ones first, and the selected property's before the others. A taken
 * unit is listed only for the selected property. `isFree` is undefined until `freeUnits` is known.
 */
export function listUnitChoices({ properties, freeUnits, propertyId, unitId }) {
  const freeUnitIds = freeUnits && new Set(freeUnits.map(({ id }) => id));
  const choices = properties.flatMap((property) =>
    property.units
      .filter((unit) => (property.active && unit.active) || unit.id === unitId)
      .map((unit) => ({ ...unit, propertyName: property.name, isFree: freeUnitIds?.has(unit.id) })),
  );
  const localChoices = choices.filter((unit) => !propertyId || unit.property_id === propertyId);
  const otherChoices = choices.filter((unit) => propertyId && unit.property_id !== propertyId);
  return [
    ...[...localChoices, ...otherChoices].filter(({ isFree }) => isFree !== false),
    ...localChoices.filter(({ isFree }) => isFree === false),
  ];
}
