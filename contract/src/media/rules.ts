import { limits } from '../limits';
import type { MediaKind } from '../vocabulary';

/** A limit that a file is over, in the shape of the server's refusal. */
export interface Excess {
  code: 'image_too_large' | 'video_too_large' | 'video_too_long' | 'image_too_many_pixels';
  values: { limit: number };
}

const MB = 1024 * 1024;
/** A camera that stops at one minute writes a few frames more. */
const SECONDS_OF_GRACE = 0.5;

export function sizeExcess(kind: MediaKind, bytes: number): Excess | null {
  const limit = limits[kind].bytes;
  return bytes > limit ? { code: `${kind}_too_large`, values: { limit: limit / MB } } : null;
}

export function lengthExcess(seconds: number): Excess | null {
  const limit = limits.video.seconds;
  return seconds > limit + SECONDS_OF_GRACE ? { code: 'video_too_long', values: { limit } } : null;
}

export function pixelExcess(width: number, height: number): Excess | null {
  const limit = limits.image.pixels;
  return width * height > limit
    ? { code: 'image_too_many_pixels', values: { limit: limit / 1e6 } }
    : null;
}
