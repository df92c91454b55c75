import { createHash, createHmac, randomBytes } from 'node:crypto';

/** An unguessable secret that fits in a URL. */
export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** How a random token is stored, so that a copy of the database opens nothing. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** The purpose keeps a signature made for one use from passing for another. */
export function sign(secret: Uint8Array, purpose: string, ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update([purpose, ...parts].join('\n'))
    .digest('base64url');
}
