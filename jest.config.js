const { createProjects, SERVER_TEST_DIRECTORIES } = require('./__tests__/support/jestProjects');

/** The tests that need no database. `jest.server.config.js` has the others. */
module.exports = {
  projects: createProjects({
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    testPathIgnorePatterns: [...SERVER_TEST_DIRECTORIES, '<rootDir>/__tests__/endToEnd/'],
  }),
  testTimeout: 30_000,
};
