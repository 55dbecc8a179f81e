import { getErrorMessage, setFormErrors } from './errorMessages';

const CONFLICT = { unit_name: 'Garden', start_date: '2027-01-10', end_date: '2027-01-13' };

const createForm = (values) => ({ getValues: () => values, setError: jest.fn() });

test.each([
  [{ type: 'booking', guest_name: 'Amelia Hart' }, 'Garden is booked by Amelia Hart, 10–\u206013\u00a0Jan.'],
  [{ type: 'block', reason: 'maintenance' }, 'Garden is blocked for maintenance, 10–\u206013\u00a0Jan.'],
])('an overlap names the conflicting record %j', (record, expectedMessage) => {
  const error = { status: 409, code: 'overlap', conflict: { ...CONFLICT, ...record } };
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

test('an unknown code falls back to the wording of its status', () => {
  expect(getErrorMessage({ status: 403, code: 'new_code' })).toBe("You don't have access to this.");
});

test("the server's message is never shown", () => {
  const error = { status: 418, code: 'new_code', message: 'technical detail' };
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});

test('a field error goes to its field', () => {
  const form = createForm({ check_out: '' });
  setFormErrors(form, {
    status: 422,
    code: 'validation_failed',
    fields: { check_out: 'not_after_check_in' },
  });
  expect(form.setError.mock.calls).toEqual([
    [
      'check_out',
      { type: 'not_after_check_in', message: 'Check-out must be after check-in.' },
      { shouldFocus: true },
    ],
  ]);
});

test('an error of a field that the form lacks goes to the root', () => {
  const form = createForm({ name: '' });
  setFormErrors(form, { status: 422, code: 'validation_failed', fields: { check_out: 'stay_too_long' } });
  expect(form.setError).toHaveBeenCalledWith('root.server', {
    type: 'validation_failed',
    message: 'A stay can be at most 365 nights.',
  });
});
