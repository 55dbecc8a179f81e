const { createConfig } = require('../support/createConfig');

const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);

module.exports = createConfig({
  use: { viewport: { width, height: 844 }, deviceScaleFactor: 2 },
});
