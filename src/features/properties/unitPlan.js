// A unit plan is the form values that describe the units to add. Its `layout` selects which of them apply.

export const MAX_UNIT_COUNT = 500;
export const MAX_GUEST_COUNT = 100;

const DEFAULT_ROOM_GUEST_COUNT = 2;
const DEFAULT_VILLA_GUEST_COUNT = 6;

export function createNamedUnit() {
  return { name: '', max_guests: DEFAULT_ROOM_GUEST_COUNT };
}

/** @param {{ layout: 'whole' | 'numbered' | 'named', prefix: string, firstNumber?: string }} values */
export function createUnitPlan({ layout, prefix, firstNumber = '1' }) {
  return {
    layout,
    villaGuestCount: DEFAULT_VILLA_GUEST_COUNT,
    series: { prefix, firstNumber, lastNumber: '', guestCount: DEFAULT_ROOM_GUEST_COUNT },
    namedUnits: [createNamedUnit()],
  };
}

/** The prefix and next number of the last numbered unit, or undefined when no name ends in a number. */
export function getSeriesContinuation(unitNames) {
  const match = unitNames.map((name) => name.match(/^(?:(.*) )?(\d{1,4})$/)).findLast(Boolean);
  if (!match) return undefined;
  const [, prefix = '', lastNumber] = match;
  return { prefix, firstNumber: String(Number(lastNumber) + 1).padStart(lastNumber.length, '0') };
}

export function isWholeNumber(text) {
  return /^\d+$/.test(text);
}

/** The names from `firstNumber` to `lastNumber`, keeping leading zeros. Empty when the range is invalid. */
export function listSeriesNames({ prefix, firstNumber, lastNumber }) {
  if (!isWholeNumber(firstNumber) || !isWholeNumber(lastNumber)) return [];
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => {
    const number = String(Number(firstNumber) + index).padStart(firstNumber.length, '0');
    return `${prefix.trim()} ${number}`.trim();
  });
}

/** The first of `names` that is among `takenNames`. As on the server, case is ignored. */
export function findTakenName(names, takenNames) {
  const normalizeName = (name) => name.trim().toLowerCase();
  const normalizedNames = new Set(takenNames.map(normalizeName));
  return names.find((name) => normalizedNames.has(normalizeName(name)));
}

/** @returns {import('../../api/baseApi').Schemas['NewUnit'][]} */
export function listPlannedUnits({ layout, villaGuestCount, series, namedUnits }, wholeUnitName) {
  if (layout === 'whole') return [{ name: wholeUnitName, max_guests: villaGuestCount }];
  if (layout === 'named') return namedUnits;
  return listSeriesNames(series).map((name) => ({ name, max_guests: series.guestCount }));
}
