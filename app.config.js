// Expo's commands evaluate this file around app.json. The server's address is compiled into the
// bundle and release builds block plain HTTP, so a wrong one must fail the build, not the first launch.
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// address in EXPO_PUBLIC_API_URL, got ${apiUrl}`,
    );
  }
  return config;
};
