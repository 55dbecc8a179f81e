const { PREVIEW_URL } = require('./addresses');

/** Builds the bundle once, so that no test's timeout includes the build. */
module.exports = async function buildPreview() {
  const response = await fetch(`${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`);
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed with status ${response.status}: ${body}`);
};
