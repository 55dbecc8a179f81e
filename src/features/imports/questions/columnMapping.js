/** Every `ImportField`, the most common first. */
export const IMPORT_FIELDS = [
  'guest_name',
  'check_in',
  'check_out',
  'unit',
  'property',
  'room_revenue',
  'status',
  'guest_phone',
  'guest_email',
  'adults',
  'children',
  'guest_count',
  'night_count',
  'nightly_rate',
  'currency',
  'channel',
  'reference',
  'external_reference',
  'booked_on',
  'guest_last_name',
  'booked_by',
  'room_count',
  'cancelled_on',
  'cancellation_reason',
  'notes',
];

// Any field of a list satisfies the requirement, which its first field names.
const REQUIRED_FIELDS = [
  ['guest_name', 'guest_last_name', 'booked_by'],
  ['check_in'],
  ['check_out', 'night_count'],
];

export function listMissingFields(mapping) {
  return REQUIRED_FIELDS.filter((fields) => !fields.some((field) => mapping[field])).map(([field]) => field);
}

export function findField(mapping, header) {
  return IMPORT_FIELDS.find((field) => mapping[field] === header) ?? null;
}

/**
 * Gives `header` to `field` alone, or with a null `field`, to none. Unused fields are null rather than
 * absent, since the server would detect a column for an absent field again.
 */
export function assignColumn(mapping, header, field) {
  const getHeader = (name) => (mapping[name] === header ? null : (mapping[name] ?? null));
  return Object.fromEntries(IMPORT_FIELDS.map((name) => [name, name === field ? header : getHeader(name)]));
}
