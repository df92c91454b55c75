import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';
import type { Pixels } from './images';
import type { WorkerReply } from './inWorker';

const buffer = await readFile(workerData as string);
try {
  const { width, height, data } = await decode({ buffer });
  const reply: WorkerReply<Pixels> = { result: { width, height, data } };
  parentPort?.postMessage(reply, [data.buffer as ArrayBuffer]);
} catch {
  parentPort?.postMessage({ refusal: { code: 'file_broken' } } satisfies WorkerReply<Pixels>);
}
