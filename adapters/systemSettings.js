import { Linking, Platform } from 'react-native';

// iOS lets an app open only its own page of Settings.
function openSettingsPage(androidAction) {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export const systemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => openSettingsPage('android.settings.LOCATION_SOURCE_SETTINGS'),
  openSecuritySettings: () => openSettingsPage('android.settings.SECURITY_SETTINGS'),
};
