const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

// An Expo root inherits nothing from its parent. These are the fields that a development build and
// the browser read at run time; the native settings are already compiled into the build.
module.exports = { name, slug, scheme, version, userInterfaceStyle, web: { output: 'single' } };
