const { createConfig } = require('../support/createConfig');

const { SCREENSHOT_WIDTH = '390' } = process.env;

module.exports = createConfig({
  use: { viewport: { width: Number(SCREENSHOT_WIDTH), height: 844 }, deviceScaleFactor: 2 },
});
