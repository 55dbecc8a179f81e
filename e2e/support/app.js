const { API_URL } = require('./addresses');

/** Opens one of the five tabs by its label. */
function openTab(page, name) {
  return page.getByRole('link', { name, exact: true }).click();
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

function reconnectServer(page) {
  return page.unroute(`${API_URL}/**`);
}

module.exports = { disconnectServer, getScopeSwitcher, openTab, reconnectServer, selectScope };
