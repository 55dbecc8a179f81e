import moment from 'moment-timezone';

export function buildOrganisation(values) {
  return {
    id: 'org-1',
    name: 'Costa Stays',
    currency: 'EUR',
    currency_precision: 2,
    timezone: 'Europe/Lisbon',
    today: moment.tz('Europe/Lisbon').format('YYYY-MM-DD'),
    ...values,
  };
}

export function buildMembership({ org = buildOrganisation(), ...values } = {}) {
  return {
    id: `member-${org.id}`,
    org,
    role: 'owner',
    property_ids: [],
    monthly_statement: false,
    ...values,
  };
}

export function buildUser(values) {
  return {
    id: 'user-1',
    email: 'ines@example.com',
    name: 'Inês Costa',
    memberships: [buildMembership()],
    ...values,
  };
}

export function buildProperty({ id = 'property-1', ...values } = {}) {
  const units = ['Garden', 'Terrace'].map((name, index) => ({
    id: `${id}-unit-${index + 1}`,
    property_id: id,
    name,
    max_guests: 4,
    active: true,
  }));
  return { id, name: 'Casa do Farol', locality: 'Lagos', active: true, units, ...values };
}

/** A confirmed booking that can be checked in. */
export function buildBooking(values) {
  const checkIn = moment.tz('Europe/Lisbon');
  return {
    id: 'booking-1',
    property_id: 'property-1',
    property_name: 'Casa do Farol',
    unit_id: 'property-1-unit-1',
    unit_name: 'Garden',
    guest_name: 'Amelia Hart',
    guest_phone: '+447400123456',
    guest_email: null,
    adults: 2,
    children: 0,
    check_in: checkIn.format('YYYY-MM-DD'),
    check_out: checkIn.clone().add(3, 'days').format('YYYY-MM-DD'),
    night_count: 3,
    room_revenue: '900.00',
    nightly_rate: '300.00',
    channel: 'direct',
    status: 'confirmed',
    notes: '',
    version: 1,
    allowed_actions: ['check_in', 'no_show', 'cancel', 'edit', 'move', 'extend'],
    ...values,
  };
}
