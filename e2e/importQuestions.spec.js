const { pressButton } = require('./support/app');
const { AMELIA_ROW, HEADER, chooseOption, expect, getHeading, test } = require('./support/imports');

const AMBIGUOUS_DATE_ROW = 'Amelia Hart,Garden,03/04/2040,04/04/2040,2,900';

async function answerQuestion(page, name) {
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Continue');
}

test.beforeEach(({ owner }) => owner.addProperty());

test('an unrecognised column is chosen by its sample values', async ({
  uploadFile,
  importAndListBookings,
}) => {
  const page = await uploadFile([HEADER.replace('Guest', 'Visitor of ours'), AMELIA_ROW]);
  await chooseOption(page, /^Which has the guest's name/, /Amelia Hart/);
  await pressButton(page, 'Continue');
  expect(await importAndListBookings(page)).toMatchObject([{ guest_name: 'Amelia Hart' }]);
});

test('a column can be corrected from the preview', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([`${HEADER},After discount`, `${AMELIA_ROW},810`]);
  await pressButton(page, /Not imported: After discount/);
  await chooseOption(page, /^After discount/, 'Total amount');
  await pressButton(page, 'Continue');
  expect(await importAndListBookings(page)).toMatchObject([{ room_revenue: '810.00' }]);
});

test('an ambiguous date is read in the chosen order', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([HEADER, AMBIGUOUS_DATE_ROW]);
  await answerQuestion(page, /3 April 2040/);
  expect(await importAndListBookings(page)).toMatchObject([{ check_in: '2040-04-03' }]);
});

test('an answer can be changed from the preview', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([HEADER, AMBIGUOUS_DATE_ROW]);
  await answerQuestion(page, /3 April 2040/);
  await pressButton(page, /Dates.*Day first/);
  await answerQuestion(page, /4 March 2040/);
  expect(await importAndListBookings(page)).toMatchObject([{ check_in: '2040-03-04' }]);
});

test('Back shows the previous question with its answer', async ({ uploadFile }) => {
  const page = await uploadFile([HEADER, AMBIGUOUS_DATE_ROW.replace('900', '')]);
  await answerQuestion(page, /3 April 2040/);
  await expect(getHeading(page, '1 booking has no amount')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { name: /3 April 2040/ })).toBeChecked();
});

test('an unknown status takes the chosen meaning', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([`${HEADER},Status`, `${AMELIA_ROW},Pencilled`]);
  await chooseOption(page, /Pencilled/, /^Pending/);
  await pressButton(page, 'Continue');
  expect(await importAndListBookings(page)).toMatchObject([{ status: 'pending' }]);
});

test('a missing amount is imported as zero when chosen', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW.replace('900', '')]);
  await answerQuestion(page, /Import at €0/);
  expect(await importAndListBookings(page)).toMatchObject([{ room_revenue: '0.00' }]);
});

test('an ambiguous amount is read with the chosen separator', async ({
  owner,
  uploadFile,
  importAndListBookings,
}) => {
  await owner.request('PATCH', `/orgs/${owner.organisation.id}`, { currency: 'KWD' });
  const page = await uploadFile([HEADER, AMELIA_ROW.replace('900', '1.250')]);
  await answerQuestion(page, /A comma comes before/);
  expect(await importAndListBookings(page)).toMatchObject([{ room_revenue: '1250.000' }]);
});

test('a national phone number takes the chosen country', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([`${HEADER},Phone`, `${AMELIA_ROW},07400 123456`]);
  await pressButton(page, /^Country/);
  await page.getByPlaceholder('Search').fill('United Kingdom');
  await answerQuestion(page, /United Kingdom/);
  expect(await importAndListBookings(page)).toMatchObject([{ guest_phone: '+447400123456' }]);
});

test('the phone country can be declined', async ({ uploadFile }) => {
  const page = await uploadFile([`${HEADER},Phone`, `${AMELIA_ROW},07400 123456`]);
  await chooseOption(page, /^Country/, /^Not sure/);
  await pressButton(page, 'Continue');
  await expect(page.getByText(/kept in the booking's notes \(row\s2\)/)).toBeVisible();
});
