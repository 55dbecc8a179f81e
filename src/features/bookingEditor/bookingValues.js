// "Form values" hold text as typed. "Booking values" are the API's fields, in the form that the server stores.
import { formatAmountInput, parseAmount } from '../../utils/amounts';
import { addDays } from '../../utils/dates';
import { parsePhone, splitPhone } from '../../utils/phone';
import { getOnlyUnitId } from './unitOptions';

const BOOKING_FIELDS = [
  'status',
  'property_id',
  'unit_id',
  'check_in',
  'check_out',
  'guest_name',
  'guest_phone',
  'guest_email',
  'adults',
  'children',
  'room_revenue',
  'channel',
  'notes',
];
// Fields whose values are valid only together.
const LINKED_FIELDS = { property_id: 'unit_id', unit_id: 'property_id', guest_phone: 'phone_region' };

export function pickFields(values, fields) {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

export function listChangedFields(oldValues, newValues) {
  return BOOKING_FIELDS.filter((field) => oldValues[field] !== newValues[field]);
}

export function toGuestFormValues({ guest_name, guest_phone, guest_email }) {
  const { region, nationalNumber } = splitPhone(guest_phone ?? '');
  // An imported number can be invalid in its country's plan, and then has no national format.
  const isValid = parsePhone(nationalNumber, region) === guest_phone;
  return {
    guest_name,
    guest_phone: (isValid ? nationalNumber : guest_phone) ?? '',
    phone_region: region,
    guest_email: guest_email ?? '',
  };
}

/** @param {import('../bookings/bookingsApi').Booking} booking */
export function toFormValues(booking) {
  return {
    ...pickFields(booking, ['id', ...BOOKING_FIELDS]),
    ...toGuestFormValues(booking),
    room_revenue: formatAmountInput(booking.room_revenue),
  };
}

/** The E.164 number, or null. The unchanged `savedPhone` is accepted even when it is not valid. */
export function readPhone({ guest_phone: text, phone_region: region }, savedPhone) {
  return text === savedPhone ? text : parsePhone(text, region);
}

export function toBookingValues(formValues, { precision, savedPhone }) {
  return {
    ...pickFields(formValues, BOOKING_FIELDS),
    guest_name: formValues.guest_name.trim(),
    guest_phone: readPhone(formValues, savedPhone),
    guest_email: formValues.guest_email.trim().toLowerCase() || null,
    room_revenue: parseAmount(formValues.room_revenue, precision),
    notes: formValues.notes.trim(),
  };
}

/** The form values of a new booking. `initialValues` has API field names, and wins over `scope`. */
export function buildNewFormValues({ id, initialValues = {}, properties, scope, today }) {
  const activeProperties = properties.filter(({ active }) => active);
  const property =
    activeProperties.find(({ units }) => units.some((unit) => unit.id === initialValues.unit_id)) ??
    activeProperties.find((candidate) => candidate.id === (initialValues.property_id ?? scope)) ??
    (activeProperties.length === 1 ? activeProperties[0] : undefined);
  const unitId = initialValues.unit_id ?? getOnlyUnitId(property);
  const maxGuests = property?.units.find((unit) => unit.id === unitId)?.max_guests;
  const checkIn = initialValues.check_in ?? today;

  return toFormValues({
    id,
    status: 'confirmed',
    check_in: checkIn,
    check_out: addDays(checkIn, 1),
    guest_name: '',
    adults: maxGuests === 1 ? 1 : 2,
    children: 0,
    room_revenue: '',
    channel: 'direct',
    notes: '',
    ...initialValues,
    property_id: property?.id ?? null,
    unit_id: unitId,
  });
}

/** The form values of `latestBooking`, except that the user's `editedFields` keep what was typed. */
export function rebaseFormValues(formValues, editedFields, latestBooking) {
  const keptFields = editedFields.flatMap((field) => [field, LINKED_FIELDS[field] ?? field]);
  return {
    ...toFormValues(latestBooking),
    ...pickFields(formValues, keptFields),
    status: latestBooking.status,
  };
}
