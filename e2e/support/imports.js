const { openTab, pressButton } = require('./app');
const { expect, test: baseTest } = require('./fixtures');

const IMPORTS_URL = '**/imports';
const HEADER = 'Guest,Room,Check-in,Check-out,Adults,Total';
const AMELIA_ROW = 'Amelia Hart,Garden,2040-03-04,2040-03-07,2,900';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function openImport(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Import bookings/);
  return page;
}

/** `content` is a Buffer, or the lines of a CSV file. */
async function chooseFile(page, content, name = 'bookings.csv') {
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(content.join('\n'));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Choose (a|another) file$/),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function chooseOption(page, buttonName, optionName) {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

async function submitImport(page) {
  await pressButton(page, /^Import [\d,]+ bookings?$/);
  await pressButton(page, 'Import');
}

const test = baseTest.extend({
  /** `uploadFile(lines)` opens the import screen, picks the file and resolves with the page. */
  uploadFile: async ({ openDevice, owner }, use) => {
    await use(async (content, name) => {
      const page = await openImport(await openDevice(owner));
      await chooseFile(page, content, name);
      return page;
    });
  },

  /** `importAndListBookings(page)` confirms the preview and resolves with the organisation's bookings. */
  importAndListBookings: async ({ owner }, use) => {
    await use(async (page) => {
      await submitImport(page);
      await expect(page.getByRole('heading', { name: /bookings? imported$/ })).toBeVisible();
      return listBookings(owner);
    });
  },
});

async function listBookings(owner) {
  return (await owner.request('GET', '/bookings?scope=all')).items;
}

module.exports = {
  AMELIA_ROW,
  HEADER,
  IMPORTS_URL,
  chooseFile,
  chooseOption,
  expect,
  getHeading,
  listBookings,
  openImport,
  submitImport,
  test,
};
