import { getDefaultDestination, NEW_PROPERTY, planUnits, SEPARATE_PROPERTIES } from './unitPlan';

const CASA = { id: 'casa', name: 'Casa', units: [{ id: 'garden', name: 'Garden' }] };

function buildListing(unitName, values) {
  return { source_name: unitName, unit_name: unitName, property_name: null, max_guest_count: 3, ...values };
}

function planNewUnits(listings, context) {
  const choices = new Map(listings.map((listing) => [listing.source_name, { newUnitCount: 1 }]));
  const defaults = {
    destination: NEW_PROPERTY,
    properties: [CASA],
    organisationName: 'Costa',
    getId: (key) => key,
  };
  return planUnits(listings, choices, { ...defaults, ...context });
}

test('a new property takes the name of the organisation', () => {
  const { groups } = planNewUnits([buildListing('Loft'), buildListing('Cove')]);
  expect(groups).toMatchObject([{ name: 'Costa', isNew: true, units: [{ name: 'Loft' }, { name: 'Cove' }] }]);
});

test('separate properties take the names of their listings', () => {
  const { groups } = planNewUnits([buildListing('Villa Azul')], { destination: SEPARATE_PROPERTIES });
  expect(groups).toMatchObject([{ name: 'Villa Azul', units: [{ name: 'Whole property' }] }]);
});

test('the property that a listing names overrides the destination', () => {
  const { groups } = planNewUnits([buildListing('Loft', { property_name: 'casa', property_id: 'casa' })]);
  expect(groups).toMatchObject([{ id: 'casa', isNew: false }]);
});

test('a unit that exists is reused', () => {
  const plan = planNewUnits([buildListing('GARDEN')], { destination: 'casa' });
  expect(plan).toMatchObject({ groups: [], unitMapping: { GARDEN: ['garden'] } });
});

test.each([
  [1, 2],
  [6, 6],
  [500, 100],
])('a largest party of %i gives max_guests %i', (guestCount, expected) => {
  const { groups } = planNewUnits([buildListing('Loft', { max_guest_count: guestCount })]);
  expect(groups[0].units[0].max_guests).toBe(expected);
});

test('long names that differ only at the end give separate units', () => {
  const { groups } = planNewUnits([
    buildListing(`${'a'.repeat(120)} 1`),
    buildListing(`${'a'.repeat(120)} 2`),
  ]);
  expect(groups[0].units.map(({ name }) => name.length <= 100)).toEqual([true, true]);
});

test.each([
  ['airbnb', { unit: 'Listing' }, SEPARATE_PROPERTIES],
  ['generic', { property: 'Villa' }, SEPARATE_PROPERTIES],
  ['generic', { unit: 'Room' }, 'casa'],
])('the default destination for %s with columns %j is %s', (source, columns, expected) => {
  expect(getDefaultDestination({ source, column_mapping: columns }, [CASA])).toBe(expected);
});
