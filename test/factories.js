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
