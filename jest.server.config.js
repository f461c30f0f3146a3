const { createProjects, SERVER_TEST_DIRECTORIES } = require('./__tests__/support/jestProjects');

/** The tests that run against the Go server and PostgreSQL. */
module.exports = {
  projects: createProjects({
    testMatch: SERVER_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
  }),
  globalSetup: '<rootDir>/__tests__/support/prepareServer.mjs',
  // The first test of a file also transforms and loads the whole app.
  testTimeout: 120_000,
};
