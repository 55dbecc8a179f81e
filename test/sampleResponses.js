import openApi from '../server/openapi.json';
import { addDays, getMonth } from '../src/utils/dates';
import { buildOrganisation } from './factories';

export const SAMPLE_ID = 'id-1';

const { today } = buildOrganisation();
const END_DATE_PATTERN = /end_date|check_out/;
const AMOUNT_PATTERN = /revenue$|rate$|^(adr|revpar|gbv)$/;
// The fields for which a value derived from the type alone would be invalid.
const VALUES_BY_FIELD = {
  allowed_actions: ['confirm', 'cancel', 'edit', 'move', 'extend', 'delete'],
  currency: 'EUR',
  guest_phone: '+447400123456',
  month: getMonth(today),
  next_cursor: null,
  timezone: 'Europe/Lisbon',
};
// These keep a block apart from the sample booking.
const VALUES_BY_SCHEMA = {
  BlockResponse: { start_date: addDays(today, 2), end_date: addDays(today, 3) },
  OwnerStay: { id: 'block-1' },
};

function buildString({ format }, field) {
  if (format === 'uuid') return SAMPLE_ID;
  if (format === 'date') return END_DATE_PATTERN.test(field) ? addDays(today, 2) : today;
  if (format === 'date-time') return `${today}T12:00:00Z`;
  return AMOUNT_PATTERN.test(field) ? '900.00' : `Sample ${field}`;
}

function buildValue(schema, field) {
  if (field in VALUES_BY_FIELD) return VALUES_BY_FIELD[field];
  if (schema.$ref) return buildSample(schema.$ref.split('/').at(-1));
  if (schema.anyOf) return buildValue(schema.anyOf[0], field);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'string') return buildString(schema, field);
  if (schema.type === 'array') return [buildValue(schema.items, field)];
  if (schema.type !== 'object') return { integer: 2, number: 0.5, boolean: true }[schema.type];
  const properties = Object.entries(schema.properties ?? {});
  return Object.fromEntries(properties.map(([name, property]) => [name, buildValue(property, name)]));
}

/** An instance of a schema of the API with every field set, and one item in each list. */
export function buildSample(schemaName) {
  const sample = buildValue(openApi.components.schemas[schemaName], schemaName);
  return schemaName in VALUES_BY_SCHEMA ? { ...sample, ...VALUES_BY_SCHEMA[schemaName] } : sample;
}

/** Routes for `installFakeApi` that answer each JSON GET of the API with a sample. */
export function buildSampleRoutes() {
  const routes = Object.entries(openApi.paths).flatMap(([path, { get }]) => {
    const schema = get?.responses[200]?.content?.['application/json']?.schema;
    return schema?.$ref ? [[`GET ${path.replace(/{\w+}/, SAMPLE_ID)}`, buildValue(schema, path)]] : [];
  });
  return Object.fromEntries(routes);
}
