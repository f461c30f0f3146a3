const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// react-native-paper optionally requires this 1.3 MB icon font. The app gives it Ionicons instead.
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/);

module.exports = config;
