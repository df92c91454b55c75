import { createSecretKey } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import jwt from 'jsonwebtoken';
import type { Platform } from '../../platform/platform';

type Signer = Pick<Platform, 'secret' | 'clock'>;

const LIFETIME_SECONDS = 15 * 60;

export function issueAccessToken(
  { secret, clock }: Signer,
  userId: string,
  sessionId: string,
): string {
  const claims = { sub: userId, sid: sessionId, iat: getUnixTime(clock.now()) };
  return jwt.sign(claims, createSecretKey(secret), { expiresIn: LIFETIME_SECONDS });
}

/** Null for a token that is forged, malformed or expired. */
export function sessionIdOf({ secret, clock }: Signer, token: string): string | null {
  try {
    const clockTimestamp = getUnixTime(clock.now());
    const claims = jwt.verify(token, createSecretKey(secret), {
      algorithms: ['HS256'],
      clockTimestamp,
    });
    return (claims as { sid: string }).sid;
  } catch {
    return null;
  }
}
