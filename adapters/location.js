import * as Location from 'expo-location';

import { toPermission } from './permission';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Android's default filter reports nothing until the phone has moved 50 m.
  distanceInterval: 0,
  timeInterval: 500,
  // Android's dialog would background the app, and the scan with it.
  mayShowUserSettingsDialog: false,
};

// iOS starts streaming in a task of its own after the watch has resolved. A removal that overtakes
// that task stops nothing, and the updates then run on.
const MINIMUM_WATCH_DURATION_MS = 250;

function toLocationPermission(response) {
  return {
    status: toPermission(response),
    isPrecise: response.ios?.accuracy === 'full' || response.android?.accuracy === 'fine',
  };
}

function toFix({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Unknown accuracy is 0 on Android and negative on iOS.
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    timestamp,
    mocked: mocked === true,
  };
}

function watchPosition(onFix, onError) {
  let isStopped = false;
  let isRemovable = false;
  let subscription;

  function reportFix(location) {
    if (!isStopped) onFix(toFix(location));
  }

  function reportError(error) {
    if (!isStopped) onError(error);
  }

  Location.watchPositionAsync(WATCH_OPTIONS, reportFix, (reason) => reportError(new Error(reason)))
    .then((startedSubscription) => {
      subscription = startedSubscription;
      setTimeout(() => {
        isRemovable = true;
        if (isStopped) subscription.remove();
      }, MINIMUM_WATCH_DURATION_MS);
    })
    .catch(reportError);

  return function stopWatch() {
    if (isRemovable && !isStopped) subscription.remove();
    isStopped = true;
  };
}

export const location = {
  getPermission: async () => toLocationPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toLocationPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  watchPosition,
};
