import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function readConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
  };
}
