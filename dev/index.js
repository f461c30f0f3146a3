// A phone runs the production entry with its real adapters. A browser has no such hardware.
if (process.env.EXPO_OS === 'web') {
  require('./browser');
} else {
  require('..');
}
