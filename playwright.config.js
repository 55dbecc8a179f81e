const { createConfig } = require('./e2e/support/createConfig');

module.exports = createConfig({
  testDir: 'e2e',
  testIgnore: ['benchmarks/**', 'screenshots/**'],
  serverFlags: '--no-demo-data',
});
