import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { RouteInput, RouteOutput } from '@art-jobs/contract/api';
import type { MediaKind } from '@art-jobs/contract/vocabulary';
import sharp from 'sharp';
import type { Platform } from '../platform/platform';
import type { TestClient } from './testClient';

/**
 * Test patterns from ffmpeg and ImageMagick, in the formats that Node cannot write.
 * - `located.mov`: 2 s of H.264 and AAC, 96 × 64 turned upright by a rotation, tagged with a location
 * - `clip.webm`: 2 s of VP8, tagged with a location
 * - `60s.mp4`, `61s.mp4`: one blue frame a second
 * - `p3.heic`: 96 × 64 of sRGB's #C83232, stored in Display P3 as an iPhone would
 */
export function sample(name: string): Buffer {
  return readFileSync(new URL(`./samples/${name}`, import.meta.url));
}

export function plainJpeg(width = 64, height = 48, background = '#2563EB'): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** No two are alike. */
export function noisyJpeg(side = 96): Promise<Buffer> {
  const raw = { width: side, height: side, channels: 3 } as const;
  return sharp(randomBytes(side * side * 3), { raw })
    .jpeg()
    .toBuffer();
}

/** Every file is named a.jpg, since only its content may count. */
export function uploadForm(kind: MediaKind, file: Uint8Array, poster?: Uint8Array): FormData {
  const form = new FormData();
  form.set('kind', kind);
  for (const [part, bytes] of Object.entries({ file, poster }))
    if (bytes) form.set(part, new Blob([Buffer.from(bytes)], { type: 'image/jpeg' }), 'a.jpg');
  return form;
}

export function uploadImage(
  owner: TestClient,
  file: Uint8Array,
): Promise<RouteOutput<'POST /media'>> {
  return owner.call('POST /media', {
    body: uploadForm('image', file),
  } as RouteInput<'POST /media'>);
}

/** The files of uploads, stored or on their way, relative to the data folder. */
export async function filesOnDisk({ config }: Platform): Promise<string[]> {
  const entries = await readdir(config.dataDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(config.dataDir, join(entry.parentPath, entry.name)))
    .filter((path) => /^(media|incoming)\//.test(path))
    .sort();
}
