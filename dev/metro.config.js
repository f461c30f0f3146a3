const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  resolver: appConfig.resolver,
  watchFolders: [path.dirname(__dirname)],
};
