import { once } from 'node:events';
import { ApiError } from '../../platform/http/ApiError';
import { startWorker } from '../../platform/startWorker';
import type { ErrorDetails } from '@art-jobs/contract/errors';

export type WorkerReply<Result> =
  { result: Result } | { refusal: Pick<ErrorDetails, 'code' | 'values'> };

const TIME_LIMIT_MS = 120_000;

/** Decodes one file in a thread of its own, so that chat keeps flowing and the memory comes back. */
export async function inWorker<Result>(source: URL, workerData: unknown): Promise<Result> {
  const worker = startWorker(source, {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 4 },
  });
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  try {
    const [reply] = (await once(worker, 'message', { signal })) as [WorkerReply<Result>];
    if ('refusal' in reply) throw new ApiError(reply.refusal.code, reply.refusal.values);
    return reply.result;
  } catch (error) {
    const ranOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw signal.aborted || ranOutOfMemory ? new ApiError('file_broken') : error;
  } finally {
    await worker.terminate();
  }
}
