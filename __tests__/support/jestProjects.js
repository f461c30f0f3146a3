const path = require('node:path');

const SERVER_TEST_DIRECTORIES = ['screens', 'acceptance', 'integration'].map(
  (name) => `<rootDir>/__tests__/${name}/`,
);

// These packages publish ES modules or JSX, which Jest can load only after Babel.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  'yaml',
  '@scure',
];

/** Returns one Jest project per platform preset, each extended by `overrides`. */
function createProjects(overrides) {
  return ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, '../..'),
    modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/dev/dist'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // The build that axios exports for React Native needs XMLHttpRequest, which the preset only mocks.
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpJest.js'],
    ...overrides,
  }));
}

module.exports = { createProjects, SERVER_TEST_DIRECTORIES };
