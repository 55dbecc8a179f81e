import openApi from '../../../../server/openapi.json';
import { assignColumn, IMPORT_FIELDS, listMissingFields } from './columnMapping';

test('every field of the server is offered', () => {
  expect(new Set(IMPORT_FIELDS)).toEqual(new Set(openApi.components.schemas.ImportField.enum));
});

test('an assigned column leaves its previous field', () => {
  expect(assignColumn({ notes: 'Who' }, 'Who', 'guest_name')).toMatchObject({
    guest_name: 'Who',
    notes: null,
  });
});

test('a night count substitutes for check_out', () => {
  expect(listMissingFields({ check_in: 'From', night_count: 'Nights' })).toEqual(['guest_name']);
});
