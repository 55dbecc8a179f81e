import { addDays, countNights, DAYS_PER_WEEK } from '../../utils/dates';

export const DAY_WIDTH = 44;
export const NAME_COLUMN_WIDTH = 82;
export const UNIT_ROW_HEIGHT = 48;
export const PROPERTY_ROW_HEIGHT = 32;
export const WEEK_WIDTH = DAYS_PER_WEEK * DAY_WIDTH;

// A bar's padding and icon.
const LABEL_INSET = 26;
const AVERAGE_CHARACTER_WIDTH = 6.8;

// The columns span one year before an anchor date and two after it. Going to a date moves the anchor.
export const PAST_DAY_COUNT = 52 * DAYS_PER_WEEK;
const FUTURE_DAY_COUNT = 2 * PAST_DAY_COUNT;
export const CONTENT_WIDTH = (PAST_DAY_COUNT + FUTURE_DAY_COUNT) * DAY_WIDTH;
/** The scroll offset that puts the anchor date in the second column. */
export const ANCHOR_OFFSET = (PAST_DAY_COUNT - 1) * DAY_WIDTH;

/** The left edge of a date's column. `originDate` is the date of the first column. */
export function getColumnLeft(originDate, date) {
  return countNights(originDate, date) * DAY_WIDTH;
}

/** Nights run from the middle of one column to the middle of another, so two stays share a turnover day. */
export function getNightsFrame(originDate, { startDate, endDate }) {
  return {
    left: getColumnLeft(originDate, startDate) + DAY_WIDTH / 2,
    width: countNights(startDate, endDate) * DAY_WIDTH,
  };
}

/** About how many characters fit beside the icon of a bar of `barWidth`. */
export function countLabelCharacters(barWidth) {
  return Math.floor((barWidth - LABEL_INSET) / AVERAGE_CHARACTER_WIDTH);
}

/** The dates to load and draw while the left edge is in week `weekIndex`, with a margin of one week on each side. */
export function getWindowRange({ originDate, weekIndex, viewportWidth }) {
  const startDate = addDays(originDate, (weekIndex - 1) * DAYS_PER_WEEK);
  const weekCount = Math.ceil(viewportWidth / WEEK_WIDTH) + 3;
  return { startDate, endDate: addDays(startDate, weekCount * DAYS_PER_WEEK) };
}

/** Positions one row for each unit, with `hasPropertyRows` under one row for each property. */
export function layOutRows(units, hasPropertyRows) {
  const unitRows = [];
  const propertyRows = [];
  let top = 0;
  units.forEach((unit, index) => {
    if (hasPropertyRows && unit.property_id !== units[index - 1]?.property_id) {
      propertyRows.push({ id: unit.property_id, name: unit.property_name, top });
      top += PROPERTY_ROW_HEIGHT;
    }
    unitRows.push({ unit, top });
    top += UNIT_ROW_HEIGHT;
  });
  return { unitRows, propertyRows, height: top };
}
