import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { MediaKind } from '@art-jobs/contract/vocabulary';
import type { Platform } from '../platform/platform';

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

/** Every file is named a.jpg, since only its content may count. */
export function uploadForm(kind: MediaKind, file: Uint8Array, poster?: Uint8Array): FormData {
  const form = new FormData();
  form.set('kind', kind);
  for (const [part, bytes] of Object.entries({ file, poster }))
    if (bytes) form.set(part, new Blob([Buffer.from(bytes)], { type: 'image/jpeg' }), 'a.jpg');
  return form;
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
