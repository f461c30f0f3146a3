const DEGREES_PER_KILOMETRE = 1 / 111.2;

/** The position that each choice of the panel's "Location" stands for. */
export const POSITIONS = {
  'At the site': ({ lat, lng }) => ({ lat, lng }),
  '2 km away': ({ lat, lng }) => ({ lat: lat + 2 * DEGREES_PER_KILOMETRE, lng }),
  'Weak fix': ({ lat, lng }) => ({ lat, lng, accuracyM: 240 }),
  Simulated: ({ lat, lng }) => ({ lat, lng, mocked: true }),
  'No fix': () => null,
};

function setScreenLock({ screenLock }, result) {
  screenLock.setConfigured(result !== 'not_configured');
  screenLock.setResult(result);
}

function setPermissions({ camera, location }, status) {
  camera.setPermission(status);
  location.setPermission(status);
}

/** Each setting applies one of its values to the phone. The first value is the initial one. */
export const SETTINGS = [
  {
    title: 'Screen lock',
    values: { Passes: 'passed', Cancelled: 'cancelled', 'Not set': 'not_configured' },
    apply: setScreenLock,
  },
  {
    title: 'Connectivity',
    values: { Online: true, Offline: false },
    apply: (phone, isOnline) => phone.connectivity.setOnline(isOnline),
  },
  {
    title: 'Camera and location permission',
    values: { Granted: 'granted', 'Not asked': 'undetermined', Blocked: 'blocked' },
    apply: setPermissions,
  },
  {
    title: 'A demo login signs in on',
    values: { 'Its own phone': true, 'Another phone': false },
    apply: (phone, isEnabled) => phone.demoPhones.setEnabled(isEnabled),
  },
];
