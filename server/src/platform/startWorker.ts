import { Worker, type WorkerOptions } from 'node:worker_threads';
import { runsFromSource } from './packagePaths';

/**
 * Starts a `*.worker.ts` file, given as `new URL('./name.worker.ts', import.meta.url)`.
 * The bundle holds each one as dist/server/name.worker.js, so names must be unique.
 */
export function startWorker(source: URL, options: WorkerOptions = {}): Worker {
  if (!runsFromSource) return new Worker(new URL(source.href.replace(/\.ts$/, '.js')), options);
  const loader = new URL('./sourceWorker.js', import.meta.url);
  return new Worker(loader, { ...options, argv: [source.href], execArgv: [] });
}
