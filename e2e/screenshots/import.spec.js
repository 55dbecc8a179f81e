const { getButton, pressButton } = require('../support/app');
const {
  HEADER,
  IMPORTS_URL,
  chooseFile,
  chooseOption,
  expect,
  getHeading,
  openImport,
  submitImport,
  test,
} = require('../support/imports');
const { captureScreen } = require('../support/screenshots');

const LONG_NAME = 'Maria Alexandra Wolfeschlegelsteinhausenbergerdorff de Albuquerque e Vasconcelos Bragança';
const HANDMADE_LINES = [
  'Who is coming,Room,Arrival,Departure,Adults,Total,Status,Phone,Key box',
  'Amelia Hart,Garden,03/04/2040,07/04/2040,2,1180,Confirmed,07400 123456,4821',
  'Jonas Weber,Sea view double,05/04/2040,09/04/2040,2,960,Pencilled,,1177',
  'Marta Ruiz,Sea view double,06/04/2040,08/04/2040,2,,Confirmed,,9034',
  'Priya Nair,Old barn,01/05/2040,04/05/2040,5,1475.50,Deposit in,,2210',
  'Daniel Cohen,Garden,05/04/2040,08/04/2040,2,885,Confirmed,,7702',
  'Ingrid Larsen,Terrace,to be agreed,08/06/2040,2,590,Confirmed,,6158',
];

async function captureStep(page, heading, name) {
  await expect(getHeading(page, heading)).toBeVisible();
  await captureScreen(page, `import-${name}`);
}

test('choosing a file', async ({ openDevice, owner }) => {
  const page = await openImport(await openDevice(owner));
  await captureScreen(page, 'import-file');
  await chooseFile(page, Buffer.alloc(11 * 1024 * 1024), 'All bookings since 2012.xlsx');
  await captureScreen(page, 'import-file-too-large');
  await page.route(IMPORTS_URL, () => {});
  await chooseFile(page, HANDMADE_LINES);
  await captureScreen(page, 'import-file-uploading');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await captureScreen(page, 'import-file-offline');
});

test('every question of a hand-made sheet', async ({ owner, uploadFile }) => {
  test.slow();
  await owner.addProperty({ unitNames: ['Garden', 'Terrace', 'Ocean', 'Loft'] });
  const page = await uploadFile(HANDMADE_LINES, 'Summer bookings.csv');
  await captureStep(page, 'Which column is which?', 'columns');
  await pressButton(page, /^Which has the guest's name/);
  await captureScreen(page, 'import-columns-sheet');
  await page.getByRole('radio', { name: /^Who is coming/ }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /Day first/ }).click();
  await captureStep(page, 'Which date is this?', 'dates');
  await pressButton(page, 'Continue');
  await captureStep(page, '1 booking has no amount', 'amounts');
  await page.getByRole('radio', { name: /Import at/ }).click();
  await pressButton(page, 'Continue');
  await captureStep(page, 'Which country is this number from?', 'phones');
  await chooseOption(page, /^Country/, /^Not sure/);
  await pressButton(page, 'Continue');
  await chooseOption(page, /Pencilled/, /^Pending/);
  await captureScreen(page, 'import-statuses');
  await pressButton(page, /Deposit in/);
  await captureScreen(page, 'import-statuses-sheet');
  await page.getByRole('radio', { name: /^Confirmed/ }).click();
  await pressButton(page, 'Continue');
  await captureStep(page, 'Where do these guests stay?', 'units');
  await pressButton(page, /^Sea view double/);
  await page.getByRole('checkbox', { name: 'Ocean' }).click();
  await page.getByRole('checkbox', { name: 'Loft' }).click();
  await captureScreen(page, 'import-units-sheet');
  await pressButton(page, 'Done');
  await chooseOption(page, /^Old barn/, 'Add as a new unit');
  await captureScreen(page, 'import-units-new');
  await pressButton(page, 'Done');
  await captureScreen(page, 'import-units-answered');
  await pressButton(page, 'Continue');
  await captureStep(page, '4 bookings', 'review');
  await getButton(page, 'Choose another file').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-review-answers');
  await pressButton(page, /rows can't be imported/);
  await captureScreen(page, 'import-refused');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await captureScreen(page, 'import-leave');
  await pressButton(page, 'Stay');
  await pressButton(page, 'Import 4 bookings');
  await captureScreen(page, 'import-confirm');
  await pressButton(page, 'Import');
  await captureStep(page, '4 bookings imported', 'result');
});

test('a repeated file with a long name and a large amount', async ({ owner, uploadFile }) => {
  await owner.request('PATCH', `/orgs/${owner.organisation.id}`, { currency: 'IDR' });
  const createLines = (amount) => [
    `Reference,${HEADER}`,
    `A1,${LONG_NAME},Garden,2040-03-04,2040-03-07,2,${amount}`,
    'A2,Jonas Weber,Garden,2041-03-07,2041-03-09,2,4500000',
  ];
  const page = await uploadFile(createLines('12750000000'), `${LONG_NAME}.csv`);
  await captureStep(page, 'Where do these guests stay?', 'units-first');
  await pressButton(page, 'Continue');
  await captureStep(page, '2 bookings', 'review-long');
  await submitImport(page);
  await pressButton(page, 'Import another file');
  await chooseFile(page, createLines('12950000000'));
  await captureStep(page, 'Nothing to add', 'review-empty');
  await pressButton(page, /1 booking has changed/);
  await captureScreen(page, 'import-changed');
  await pressButton(page, 'Back');
  await pressButton(page, /1 duplicate/);
  await captureScreen(page, 'import-duplicates');
});

test('an ambiguous amount and an interrupted import', async ({ owner, uploadFile }) => {
  await owner.request('PATCH', `/orgs/${owner.organisation.id}`, { currency: 'KWD' });
  await owner.addProperty();
  const page = await uploadFile([HEADER, 'Amelia Hart,Garden,2040-03-04,2040-03-07,2,1.250']);
  await page.getByRole('radio', { name: /A comma/ }).click();
  await captureScreen(page, 'import-separator');
  await pressButton(page, 'Continue');
  await expect(getHeading(page, '1 booking')).toBeVisible();
  const request = new Promise((resolve) => page.route(IMPORTS_URL, resolve));
  await submitImport(page);
  await captureScreen(page, 'import-importing');
  await (await request).abort();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-interrupted');
});
