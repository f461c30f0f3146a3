import { createPublicKey, verify } from 'node:crypto';

import vectors from '../../server/api/vectors/signature.json';
import { createKeyPair, KEY_SEED_BYTE_COUNT, signMessage } from '../../utils/signature';
import { buildSignedMessage, roundCoordinate } from '../../utils/signedMessage';

/** Verifies with OpenSSL, so that the signing library is not its own witness. */
function verifySignature({ message, signature, publicKey }) {
  const point = Buffer.from(publicKey, 'base64');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((b) => b.toString('base64url'));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const options = { key, dsaEncoding: 'ieee-p1363' };
  return verify('sha256', Buffer.from(message), options, Buffer.from(signature, 'base64'));
}

describe.each(vectors)('vector: $name', ({ fix, record, publicKey, signature, expected }) => {
  test('rounds the coordinates', () => {
    expect([roundCoordinate(fix.lat), roundCoordinate(fix.lng)]).toEqual([record.lat, record.lng]);
  });

  test('builds the message', () => {
    expect(buildSignedMessage(record)).toBe(expected.message);
  });

  test('gets the expected verification result', () => {
    const message = buildSignedMessage(record);

    expect(verifySignature({ message, signature, publicKey })).toBe(expected.valid);
  });
});

test('a new key pair makes signatures that its public key verifies', () => {
  const { publicKey, secretKey } = createKeyPair(new Uint8Array(KEY_SEED_BYTE_COUNT).fill(7));
  const { message } = vectors[0].expected;

  const signature = signMessage(message, secretKey);

  expect(verifySignature({ message, signature, publicKey })).toBe(true);
});
