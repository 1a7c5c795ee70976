import { deriveUuid } from '@aljihu/contracts';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the id that the server will give to the payment that idempotencyKey confirms. */
export function predictTransactionId(userId: string, idempotencyKey: string): string {
  return deriveUuid([userId, idempotencyKey], (text) => bytesToHex(sha256(utf8ToBytes(text))));
}
