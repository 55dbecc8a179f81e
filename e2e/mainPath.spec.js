const { createEmail } = require('./support/account');
const { getButton, openTab, signInThroughPopup } = require('./support/app');
const { chooseOption, fillGuest, openNewBookingForm, saveBooking } = require('./support/bookingForm');
const { expect, getCard, getSegment, openFrontDesk, test } = require('./support/frontDesk');
const { getTonightCard } = require('./support/analytics');
const { onboardOwner } = require('./support/settings');
const { getDaytimeTimezone } = require('./support/timezones');

test('a new owner onboards, books and checks in a guest, whom a second device shows in-house', async ({
  openDevice,
}) => {
  test.slow();
  const email = createEmail();
  const page = await openDevice(null, { timezoneId: getDaytimeTimezone() });
  await signInThroughPopup(page, email);
  await onboardOwner(page);

  await openNewBookingForm(page);
  await chooseOption(page, 'Unit', 'Room 1');
  await fillGuest(page, { name: 'Sofia Almeida', amount: '590' });
  await saveBooking(page);

  const secondPage = await openDevice();
  await signInThroughPopup(secondPage, email);
  await openFrontDesk(secondPage, 'In-house');
  await expect(getSegment(secondPage, 'In-house')).toHaveText('In-house 0');

  await getButton(page, 'Check in').click();
  await expect(getCard(secondPage, 'Sofia Almeida')).toContainText('In-house');
  await openTab(secondPage, 'Dashboard');
  await expect(getTonightCard(secondPage)).toContainText('€590');
});
