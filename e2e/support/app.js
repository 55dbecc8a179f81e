const { SIGN_IN_CODE } = require('./account');
const { API_URL } = require('./addresses');

/** A string `name` must match in full. */
function getButton(container, name) {
  return container.getByRole('button', { name, exact: true });
}

function pressButton(container, name) {
  return getButton(container, name).click();
}

/** Signs in from the sign-in screen, through the server's own page. */
async function signInThroughPopup(page, email) {
  const button = page.getByRole('button', { name: 'Sign in with email' });
  const [popup] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  await popup.getByLabel('Email address').fill(email);
  await popup.getByRole('button', { name: 'Send code' }).click();
  await popup.getByLabel('6-digit code').fill(SIGN_IN_CODE);
}

/** Opens one of the five tabs by its label. */
function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** The scope switcher of the visible tab. */
function getScopeSwitcher(page) {
  return page.getByRole('button', { name: /^Showing / });
}

async function selectScope(page, name) {
  await getScopeSwitcher(page).click();
  await page.getByRole('radio', { name }).click();
}

/** Makes new requests to the server fail. Unlike `context.setOffline`, it lets the page reload. */
function disconnectServer(page) {
  return page.route(`${API_URL}/**`, (route) => route.abort());
}

/** Lets the server handle the next write, and gives the app a timeout instead of the response. */
function dropNextWriteResponse(page) {
  let isDropped = false;
  return page.route(`${API_URL}/**`, async (route) => {
    if (isDropped || route.request().method() === 'GET') return route.fallback();
    isDropped = true;
    await route.fetch();
    return route.abort('timedout');
  });
}

function reconnectServer(page) {
  return page.unroute(`${API_URL}/**`);
}

function getOfflineBanner(page) {
  return page
    .getByText(/^Offline — updated \d\d:\d\d/)
    .filter({ visible: true })
    .first();
}

module.exports = {
  disconnectServer,
  dropNextWriteResponse,
  getButton,
  getOfflineBanner,
  getScopeSwitcher,
  openTab,
  pressButton,
  reconnectServer,
  selectScope,
  signInThroughPopup,
};
