const getEarlier = (first, second) => (first < second ? first : second);
const getLater = (first, second) => (first > second ? first : second);
const toRange = (record) => ({ startDate: record.start_date, endDate: record.end_date });

/** The parts of `segments` inside `range`. */
function clipSegments(segments, range) {
  return segments
    .map((segment) => ({
      ...segment,
      startDate: getLater(segment.startDate, range.startDate),
      endDate: getEarlier(segment.endDate, range.endDate),
    }))
    .filter(({ startDate, endDate }) => startDate < endDate);
}

/** The parts of `range` that none of `segments` covers. The segments must not overlap. */
function listGaps(segments, range) {
  const startDates = segments.map(({ startDate }) => startDate).sort();
  const endDates = segments.map(({ endDate }) => endDate).sort();
  const gaps = [range.startDate, ...endDates].map((startDate, index) => ({
    startDate,
    endDate: startDates[index] ?? range.endDate,
  }));
  return clipSegments(gaps, range);
}

/**
 * Divides a unit's nights in `range` into segments of type `stay`, `block`, `free` and `outOfService`,
 * in date order.
 */
export function listUnitSegments(unit, range) {
  const heldSegments = clipSegments(
    [
      ...unit.stays.map((stay) => ({ type: 'stay', stay, ...toRange(stay) })),
      ...unit.blocks.map((block) => ({ type: 'block', block, ...toRange(block) })),
    ],
    range,
  );
  const servicePeriods = unit.service_periods.map(toRange);
  const emptySegments = listGaps(heldSegments, range).flatMap((gap) => [
    ...clipSegments(servicePeriods, gap).map((period) => ({ type: 'free', ...period })),
    ...listGaps(servicePeriods, gap).map((period) => ({ type: 'outOfService', ...period })),
  ]);
  return [...heldSegments, ...emptySegments].sort((first, second) =>
    first.startDate < second.startDate ? -1 : 1,
  );
}
