import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { limits } from '@art-jobs/contract/limits';
import { sizeExcess } from '@art-jobs/contract/media/rules';
import { mediaKind } from '@art-jobs/contract/media/schemas';
import type { MediaKind } from '@art-jobs/contract/vocabulary';
import busboy from 'busboy';
import type { Request } from 'express';
import { ApiError, invalid, parseInput } from '../../platform/http/ApiError';
import { refuseExcess } from './refusals';

/** Files on this machine, as the user sent them. */
export interface Received {
  kind: MediaKind;
  file: string;
  poster?: string;
}

const ROOM_FOR_OTHER_PARTS = limits.image.bytes + limits.payloadBytes;

function malformed(detail: string): ApiError {
  return new ApiError('malformed_request', { detail });
}

function openParser({ headers }: Request): busboy.Busboy {
  try {
    return busboy({ headers, limits: { parts: 10, fieldSize: 100 } });
  } catch {
    throw malformed('send the body as multipart/form-data');
  }
}

/** Streams the parts into `folder`, and stops at the first byte over a limit. */
export async function receiveUpload(request: Request, folder: string): Promise<Received> {
  if (!request.is('multipart/form-data')) throw malformed('send the body as multipart/form-data');
  const declaredBytes = Number(request.headers['content-length'] ?? 0);
  const parser = openParser(request);
  const sizes = new Map<string, number>();
  const writes: Promise<void>[] = [];
  let kind: string | undefined;
  let failure: unknown;

  function fail(error: unknown): void {
    failure ??= error;
    parser.destroy(new Error('The upload was stopped'));
  }

  function checkSize(name: string): void {
    // The kind may come after the file; until then the larger limit holds.
    const limit = name === 'poster' || kind === 'image' ? 'image' : 'video';
    const atLeast = name === 'file' ? declaredBytes - ROOM_FOR_OTHER_PARTS : 0;
    refuseExcess(sizeExcess(limit, Math.max(sizes.get(name) ?? 0, atLeast)));
  }

  async function* counted(name: string, part: Readable): AsyncGenerator<Buffer> {
    try {
      for await (const chunk of part as AsyncIterable<Buffer>) {
        sizes.set(name, (sizes.get(name) ?? 0) + chunk.length);
        checkSize(name);
        yield chunk;
      }
    } catch (error) {
      throw error instanceof ApiError ? error : malformed('the upload was cut short');
    }
  }

  parser.on('field', (name, value) => {
    if (name === 'kind') kind = value;
  });
  parser.on('file', (name, part) => {
    // The parser reports the same error.
    part.on('error', () => undefined);
    if (!['file', 'poster'].includes(name) || sizes.has(name)) return void part.resume();
    sizes.set(name, 0);
    writes.push(pipeline(counted(name, part), createWriteStream(join(folder, name))).catch(fail));
  });
  finished(request).catch(() => fail(malformed('the upload was cut short')));
  request.pipe(parser);

  await finished(parser).catch(() => fail(malformed('the upload was cut short')));
  await Promise.all(writes);
  // A client hears a refusal only if it can finish sending.
  request.unpipe(parser).resume();
  if (failure) throw failure;

  const received = { kind: parseInput(mediaKind, kind, 'kind'), file: join(folder, 'file') };
  if (!sizes.has('file')) throw invalid({ file: { code: 'required' } });
  checkSize('file');
  return sizes.has('poster') ? { ...received, poster: join(folder, 'poster') } : received;
}
