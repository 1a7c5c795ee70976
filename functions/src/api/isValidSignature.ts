import { createPublicKey, verify } from 'node:crypto';
import type { SignedRequest } from '@aljihu/contracts';

export function isValidSignature({ payload, signature, publicKey }: SignedRequest): boolean {
  const key = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey, 'hex').toString('base64url') },
  });
  return verify(null, Buffer.from(payload), key, Buffer.from(signature, 'hex'));
}
