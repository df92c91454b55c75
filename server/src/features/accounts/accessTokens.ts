import { webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Platform } from '../../platform/platform';

const LIFETIME_SECONDS = 15 * 60;

// Importing the key costs more than checking a token with it.
const keys = new WeakMap<Uint8Array, Promise<webcrypto.CryptoKey>>();

function keyOf(secret: Uint8Array): Promise<webcrypto.CryptoKey> {
  const key =
    keys.get(secret) ??
    webcrypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  keys.set(secret, key);
  return key;
}

export async function issueAccessToken(
  { secret, clock }: Pick<Platform, 'secret' | 'clock'>,
  userId: string,
  sessionId: string,
): Promise<string> {
  const now = Math.floor(clock.now().getTime() / 1000);
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(now + LIFETIME_SECONDS)
    .sign(await keyOf(secret));
}

/** Null for a token that is forged, malformed or expired. */
export async function sessionIdOf(
  { secret, clock }: Platform,
  token: string,
): Promise<string | null> {
  return jwtVerify<{ sid: string }>(token, await keyOf(secret), {
    algorithms: ['HS256'],
    currentDate: clock.now(),
  }).then(
    ({ payload }) => payload.sid,
    () => null,
  );
}
