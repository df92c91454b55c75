import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { ApiError } from '../../platform/http/ApiError';
import type { Size } from './images';
import { inWorker } from './inWorker';

export interface VideoJob {
  source: string;
  target: string;
  container: 'mp4' | 'webm';
}

const containers: Record<string, VideoJob['container']> = {
  mp4: 'mp4',
  m4v: 'mp4',
  mov: 'mp4',
  '3gp': 'mp4',
  webm: 'webm',
};

// One at a time keeps memory flat however many uploads end together.
const inTurn = pLimit(1);

/** Writes a copy that streams from its first byte and holds no location. */
export async function convertVideo(
  source: string,
  target: string,
): Promise<Size & Pick<VideoJob, 'container'>> {
  const container = containers[(await fileTypeFromFile(source))?.ext ?? ''];
  if (!container) throw new ApiError('video_unsupported');
  const job: VideoJob = { source, target, container };
  const worker = new URL('./video.worker.ts', import.meta.url);
  return { ...(await inTurn(() => inWorker<Size>(worker, job))), container };
}
