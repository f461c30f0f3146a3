import vectors from '../../server/api/vectors/distance.json';
import { getDistanceM, isInsideSite } from '../../utils/distance';

const TOLERANCE_M = 0.1;

describe.each(vectors)('vector: $name', ({ site, fix, expected }) => {
  test('computes the distance', () => {
    expect(Math.abs(getDistanceM(site, fix) - expected.distanceM)).toBeLessThanOrEqual(TOLERANCE_M);
  });

  test('decides whether the fix is inside', () => {
    expect(isInsideSite(fix, site)).toBe(expected.inside);
  });
});
