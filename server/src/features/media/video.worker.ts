import { parentPort, workerData } from 'node:worker_threads';
import { lengthExcess } from '@art-jobs/contract/media/rules';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import type { Size } from './images';
import type { WorkerReply } from './inWorker';
import type { VideoJob } from './videos';

const BUFFER_BYTES = 1024 * 1024;
/** A copy that is shorter than its source by more than this came from a cut-off file. */
const SECONDS_OF_SLACK = 0.5;

function open(file: string): Input {
  const source = new FilePathSource(file, {
    maxCacheSize: 2 * BUFFER_BYTES,
    handleUnhandledError: () => undefined,
  });
  return new Input({ source, formats: [MP4, QTFF, WEBM] });
}

/** Copies picture and sound into a new container, leaving tags and data tracks behind: both can hold a location. */
async function remux({ source, target, container }: VideoJob): Promise<WorkerReply<Size>> {
  const input = open(source);
  const video = await input.getPrimaryVideoTrack();
  if (!video) return { refusal: { code: 'video_unsupported' } };
  const seconds = await input.computeDuration();
  const excess = lengthExcess(seconds);
  if (excess) return { refusal: excess };

  const format =
    container === 'webm' ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'reserve' });
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: new FilePathTarget(target, { chunkSize: BUFFER_BYTES }) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  const sound = await input.getPrimaryAudioTrack();
  if ([video, sound].some((track) => track && !conversion.utilizedTracks.includes(track)))
    return { refusal: { code: 'video_unsupported' } };
  await conversion.execute();

  const copiedSeconds = await open(target).computeDuration();
  const promisedSeconds = (await input.getDurationFromMetadata()) ?? seconds;
  if (copiedSeconds <= 0 || copiedSeconds < promisedSeconds - SECONDS_OF_SLACK)
    return { refusal: { code: 'file_broken' } };
  return {
    result: { width: await video.getDisplayWidth(), height: await video.getDisplayHeight() },
  };
}

const reply = await remux(workerData as VideoJob).catch((error: unknown): WorkerReply<Size> => {
  // A full disk is our fault, not the file's.
  if (error instanceof Error && 'syscall' in error) throw error;
  return { refusal: { code: 'file_broken' } };
});
parentPort?.postMessage(reply);
