import { createHmac } from 'node:crypto';

/** HMAC-SHA-256 of `value`. `purpose` separates the uses, so that equal values have unrelated hashes. */
export function hashWithSecret(secret: string, purpose: string, value: string): Buffer {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest();
}

export function hashEmail(secret: string, email: string): Buffer {
  return hashWithSecret(secret, 'email', email);
}
