import { randomBytes } from 'node:crypto';
import type { RouteInput, RouteOutput } from '@art-jobs/contract/api';
import type { TestClient } from '@art-jobs/server/testing/testClient';
import sharp from 'sharp';

/** Noise, so that no two are alike. */
export function photo(side = 96): Promise<Buffer> {
  const raw = { width: side, height: side, channels: 3 } as const;
  return sharp(randomBytes(side * side * 3), { raw })
    .jpeg()
    .toBuffer();
}

export function uploadForm(bytes: Uint8Array, kind = 'image'): FormData {
  const form = new FormData();
  form.set('kind', kind);
  form.set('file', new Blob([bytes]), 'upload');
  return form;
}

export function upload(client: TestClient, bytes: Uint8Array): Promise<RouteOutput<'POST /media'>> {
  return client.call('POST /media', { body: uploadForm(bytes) } as RouteInput<'POST /media'>);
}
