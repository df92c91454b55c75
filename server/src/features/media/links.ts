import { timingSafeEqual } from 'node:crypto';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { sign } from '../../platform/tokens';

/** A link that an image tag can load. It says who is looking; access is still checked at each fetch. */
export function mediaUrl(
  { secret }: Pick<Platform, 'secret'>,
  { sessionId }: Pick<Viewer, 'sessionId'>,
  path: string,
): string {
  return `/api/media/${path}?session=${sessionId}&signature=${sign(secret, 'media', sessionId, path)}`;
}

export function isSignedFor(
  { secret }: Pick<Platform, 'secret'>,
  sessionId: string,
  path: string,
  given: string,
): boolean {
  const expected = Buffer.from(sign(secret, 'media', sessionId, path));
  const received = Buffer.from(given);
  return expected.length === received.length && timingSafeEqual(expected, received);
}
