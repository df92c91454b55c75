import { extname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { ApiError } from '../../platform/http/ApiError';
import { MissingFileError, type ByteRange, type Storage } from '../../platform/storage/storage';
import type { StoredFile } from './access';

const UNSATISFIABLE = -1;

/** A header that is malformed or asks for several ranges gets the whole file, as HTTP allows. */
function rangeOf(request: Request, response: Response, bytes: number): ByteRange | undefined {
  const ranges = request.range(bytes, { combine: true });
  if (ranges === UNSATISFIABLE) {
    response.setHeader('Content-Range', `bytes */${bytes}`);
    throw new ApiError('range_outside_file');
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/** Keeps the API's `no-store`: a cached copy would outlive a block or a recall. */
export async function sendFile(
  storage: Storage,
  { key, bytes }: StoredFile,
  request: Request,
  response: Response,
): Promise<void> {
  const range = rangeOf(request, response, bytes);
  const content = await storage.read(key, range).catch((error: unknown) => {
    throw error instanceof MissingFileError ? new ApiError('not_found') : error;
  });
  response.type(extname(key)).set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : bytes,
  });
  if (range)
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${bytes}`);
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    // Players drop a request whenever they seek.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
