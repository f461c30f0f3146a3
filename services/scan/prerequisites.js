const PREREQUISITE_CODES = [
  'noScreenLock',
  'cameraDenied',
  'locationServicesOff',
  'locationDenied',
  'permissionsNeeded',
  'approximateLocation',
];

/** Tells a setting of the phone, which blocks every attempt, from the failure of one attempt. */
export function isPrerequisite(failure) {
  return PREREQUISITE_CODES.includes(failure.code);
}

/** Resolves to the failure that keeps this phone from scanning, or to null. Prompts for nothing. */
export async function findMissingPrerequisite({ camera, location, screenLock }) {
  const [hasScreenLock, cameraStatus, locationPermission, hasLocationServices] = await Promise.all([
    screenLock.isConfigured(),
    camera.getPermission(),
    location.getPermission(),
    location.hasServicesEnabled(),
  ]);
  const { status: locationStatus, isPrecise } = locationPermission;
  const isRefused = (status) => status === 'denied' || status === 'blocked';

  if (!hasScreenLock) return { code: 'noScreenLock' };
  if (isRefused(cameraStatus)) return { code: 'cameraDenied', canAsk: cameraStatus === 'denied' };
  // With services off, iOS reports the permission as refused, which would name the wrong setting.
  if (!hasLocationServices) return { code: 'locationServicesOff' };
  if (isRefused(locationStatus)) {
    return { code: 'locationDenied', canAsk: locationStatus === 'denied' };
  }
  if (cameraStatus !== 'granted' || locationStatus !== 'granted') {
    return { code: 'permissionsNeeded' };
  }
  return isPrecise ? null : { code: 'approximateLocation' };
}

/** Shows the system's prompts. Location is not requested when the camera is refused. */
export async function requestScanPermissions({ camera, location }) {
  if ((await camera.requestPermission()) === 'granted') await location.requestPermission();
}
