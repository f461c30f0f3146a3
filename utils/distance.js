const EARTH_RADIUS_M = 6_371_000;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the haversine distance in metres between two `{ lat, lng }` points. */
export function getDistanceM(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The accuracy counts in the employee's favour: the fix passes if its circle reaches the site's. */
export function isInsideSite(fix, site) {
  return getDistanceM(site, fix) - fix.accuracyM <= site.radiusM;
}
