import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { TransportCredentials } from '../../../gateways/transport.js';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The key depends on `orgId`, so a row copied to another organization does not decrypt. */
function deriveKey(secretKey: string, orgId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), orgId, 'transport-credentials', KEY_BYTE_COUNT));
}

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptCredentials(
  secretKey: string,
  orgId: string,
  { username, password }: TransportCredentials,
): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey, orgId), nonce);
  return Buffer.concat([
    nonce,
    cipher.update(JSON.stringify({ username, password })),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Returns null if authentication fails, as it does after SECRET_KEY has changed. */
export function decryptCredentials(
  secretKey: string,
  orgId: string,
  encryptedValue: Buffer,
): TransportCredentials | null {
  const nonce = encryptedValue.subarray(0, NONCE_BYTE_COUNT);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey, orgId), nonce);
  decipher.setAuthTag(encryptedValue.subarray(-TAG_BYTE_COUNT));
  const plaintext = decipher.update(encryptedValue.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
  try {
    decipher.final();
  } catch {
    return null;
  }
  return JSON.parse(plaintext.toString());
}
