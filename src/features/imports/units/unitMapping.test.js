import { getDefaultDestination, NEW_PROPERTY, buildUnitOptions, SEPARATE_PROPERTIES } from './unitMapping';

const CASA = { id: 'casa', name: 'Casa', units: [{ id: 'garden', name: 'Garden' }] };

function buildListing(unitName, values) {
  return { source_name: unitName, unit_name: unitName, property_name: null, max_guest_count: 3, ...values };
}

function planNewUnits(listings, destination = NEW_PROPERTY) {
  const listingChoices = listings.map((listing) => [listing, { newUnitCount: 1 }]);
  return buildUnitOptions(listingChoices, { destination, properties: [CASA], organisationName: 'Costa' });
}

test('a new property takes the name of the organisation', () => {
  expect(planNewUnits([buildListing('Loft')]).new_units).toMatchObject([
    { name: 'Loft', property_name: 'Costa' },
  ]);
});

test('the units of one new property share its id', () => {
  const [loft, cove] = planNewUnits([buildListing('Loft'), buildListing('Cove')]).new_units;
  expect(loft.property_id).toBe(cove.property_id);
});

test('separate properties take the names of their listings', () => {
  const { new_units: units } = planNewUnits([buildListing('Villa Azul')], SEPARATE_PROPERTIES);
  expect(units).toMatchObject([{ name: 'Whole villa', property_name: 'Villa Azul' }]);
});

test('the property that a listing names overrides the destination', () => {
  const listing = buildListing('Loft', { property_name: 'casa', property_id: 'casa' });
  expect(planNewUnits([listing]).new_units).toMatchObject([{ property_id: 'casa' }]);
});

test('a unit that exists is reused', () => {
  expect(planNewUnits([buildListing('GARDEN')], 'casa')).toEqual({
    new_units: [],
    unit_mapping: { GARDEN: ['garden'] },
  });
});

test.each([
  [1, 2],
  [6, 6],
  [500, 100],
])('a largest party of %i gives max_guests %i', (guestCount, expected) => {
  const [unit] = planNewUnits([buildListing('Loft', { max_guest_count: guestCount })]).new_units;
  expect(unit.max_guests).toBe(expected);
});

test('long names that differ only at the end give separate units', () => {
  const listings = [1, 2].map((number) => buildListing(`${'a'.repeat(120)} ${number}`));
  expect(planNewUnits(listings).new_units.map(({ name }) => name.length <= 100)).toEqual([true, true]);
});

test.each([
  ['airbnb', { unit: 'Listing' }, SEPARATE_PROPERTIES],
  ['generic', { property: 'Villa' }, SEPARATE_PROPERTIES],
  ['generic', { unit: 'Room' }, 'casa'],
])('the default destination for %s with columns %j is %s', (source, columns, expected) => {
  expect(getDefaultDestination({ source, column_mapping: columns }, [CASA])).toBe(expected);
});
