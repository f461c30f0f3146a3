import { createHash } from 'node:crypto';

/** Returns a generator whose values depend only on `seedParts`. */
export function createRandom(...seedParts) {
  let callCount = 0;

  function getBytes() {
    callCount += 1;
    return createHash('sha256')
      .update([...seedParts, callCount].join(':'))
      .digest();
  }

  const getFraction = () => getBytes().readUInt32BE() / 2 ** 32;

  return {
    /** Returns an integer from 0 to `limit` - 1. */
    getInteger: (limit) => Math.floor(getFraction() * limit),
    getUuid: () =>
      getBytes()
        .toString('hex', 0, 16)
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),

    /** Returns a key of `probabilities` with that probability, and otherwise undefined. */
    pickKey(probabilities) {
      let remainder = getFraction();
      return Object.keys(probabilities).find((key) => (remainder -= probabilities[key]) < 0);
    },
  };
}
