const { openTab } = require('./app');

// Longer than the long press that starts a range selection.
const LONG_PRESS_DURATION_MS = 500;

/** Opens the Calendar tab in its "Month" or "Timeline" view on a new device. */
async function openCalendar(openDevice, account, view = 'Month') {
  const page = await openDevice(account);
  await openTab(page, 'Calendar');
  await openTab(page, view);
  return page;
}

/** The date of `dayNumber` in the month after today's, where every day is in the future. */
function getNextMonthDate(account, dayNumber) {
  const today = new Date(account.getDate());
  return new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1, dayNumber))
    .toISOString()
    .slice(0, 10);
}

function getDay(container, dayNumber) {
  return container.getByRole('button', { name: new RegExp(`^\\w+day ${dayNumber} `) });
}

/** Long-presses one day and drags to another, without releasing. */
async function dragOverDays(page, firstDayNumber, lastDayNumber) {
  await getDay(page, firstDayNumber).hover();
  await page.mouse.down();
  // A timer in the page follows the gesture's own, however late a slow machine runs both.
  await page.evaluate(
    (delay) => new Promise((resolve) => setTimeout(resolve, delay)),
    LONG_PRESS_DURATION_MS,
  );
  const { x, y, width, height } = await getDay(page, lastDayNumber).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
}

function scrollTimeline(page, { left = 0, top = 0 }) {
  return Promise.all([
    page.getByTestId('timeline-dates').evaluate((element, offset) => (element.scrollLeft += offset), left),
    page.getByTestId('timeline-units').evaluate((element, offset) => (element.scrollTop += offset), top),
  ]);
}

/** Adds a property with units "Room 1" to "Room <unitCount>" in one request. */
function addHotel(owner, unitCount) {
  const units = Array.from({ length: unitCount }, (_, index) => ({
    name: `Room ${index + 1}`,
    max_guests: 2,
  }));
  return owner.request('POST', '/properties', { name: 'Hotel Miramar', locality: 'Faro', units });
}

module.exports = { addHotel, dragOverDays, getDay, getNextMonthDate, openCalendar, scrollTimeline };
