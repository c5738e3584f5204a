import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ENCODING = 'base64url';

/** Encrypts text with a 32-byte key, given in base64url. */
export function seal(text: string, key: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(
    'aes-256-gcm',
    Buffer.from(key, ENCODING),
    nonce,
  );
  const data = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), data]).toString(ENCODING);
}

export function unseal(sealed: string, key: string): string {
  const bytes = Buffer.from(sealed, ENCODING);
  const cipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(key, ENCODING),
    bytes.subarray(0, 12),
  );
  cipher.setAuthTag(bytes.subarray(12, 28));
  return Buffer.concat([
    cipher.update(bytes.subarray(28)),
    cipher.final(),
  ]).toString();
}
