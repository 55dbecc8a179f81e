import { buildOrganisation } from '../../../../test/factories';
import { describeEvent } from './describeEvent';

function describeSampleEvent(values) {
  const event = {
    type: 'edit',
    to_status: 'confirmed',
    changes: {},
    member_name: 'Inês',
    member_role: 'staff',
    at: '2027-03-09T17:00:00Z',
    ...values,
  };
  return describeEvent(event, buildOrganisation({ timezone: 'Asia/Makassar', today: '2027-03-12' }));
}

test("the time is in the organisation's zone", () => {
  expect(describeSampleEvent({}).caption).toBe('10 Mar, 01:00 · Inês');
});

test('a deleted member is named by role', () => {
  expect(describeSampleEvent({ member_name: null }).caption).toMatch(/· Staff$/);
});

test('the undo of a no-show is told apart from that of a cancellation', () => {
  const changes = { cancellation_reason: { old: 'no_show', new: null } };
  expect(describeSampleEvent({ type: 'undo', from_status: 'cancelled', changes }).title).toBe(
    'No-show undone',
  );
});

test('ids are left out of the changes', () => {
  const changes = { unit_id: { old: 'a', new: 'b' }, unit_name: { old: 'Garden', new: 'Loft' } };
  expect(describeSampleEvent({ changes }).changes).toEqual([
    { label: 'Unit', oldValue: 'Garden', newValue: 'Loft' },
  ]);
});

test('an empty value reads as none, and zero as 0', () => {
  const changes = { children: { old: 0, new: 1 }, notes: { old: '', new: 'Cot' } };
  expect(describeSampleEvent({ changes }).changes.map(({ oldValue }) => oldValue)).toEqual(['0', 'none']);
});
