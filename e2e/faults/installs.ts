import { markStorage } from '@art-jobs/server/operation/mediaLocation';
import type { Cleanups } from '@art-jobs/server/platform/cleanups';
import { readConfig } from '@art-jobs/server/platform/config';
import { freePort } from '@art-jobs/server/testing/processes/child';
import {
  startServerProcess,
  type ServerProcess,
  type Settings,
} from '@art-jobs/server/testing/processes/serverProcess';
import {
  s3Settings,
  startPostgres,
  startRedis,
  startS3,
  type S3Service,
  type Service,
} from '@art-jobs/server/testing/processes/services';
import { createScratchDatabase } from '@art-jobs/server/testing/scratchDatabase';
import { scratchFolder } from '@art-jobs/server/testing/scratchFolder';
import { startTestServer, type TestServer } from '@art-jobs/server/testing/testServer';

export interface Services {
  postgres: Service;
  redis: Service;
  s3: S3Service;
}

/** A server process that keeps its address across restarts. */
export interface Node {
  url: string;
  process(): ServerProcess;
  start(): Promise<void>;
}

export async function startServices(cleanups: Cleanups): Promise<Services> {
  async function closedLater<T extends Service>(starting: Promise<T>): Promise<T> {
    const service = await starting;
    cleanups.add(service.close);
    return service;
  }
  const [postgres, redis, s3] = await Promise.all([
    closedLater(startPostgres()),
    closedLater(startRedis()),
    closedLater(startS3()),
  ]);
  return { postgres, redis, s3 };
}

export async function embeddedInstall(cleanups: Cleanups): Promise<Settings> {
  return { DATA_DIR: await scratchFolder(cleanups) };
}

/** A new database and bucket, fit for several processes. */
export async function sharedInstall(
  { postgres, redis, s3 }: Services,
  cleanups: Cleanups,
): Promise<Settings> {
  return {
    DATA_DIR: await scratchFolder(cleanups),
    DATABASE_URL: (await createScratchDatabase(postgres.url)).url,
    REDIS_URL: redis.url,
    ...s3Settings(await s3.createBucket()),
  };
}

/** Works on an install that no server holds, through the same server run in this process. */
export async function withInstall<T>(
  settings: Settings,
  work: (server: TestServer) => Promise<T>,
): Promise<T> {
  const server = await startTestServer({
    config: readConfig({ ...settings, PORT: '0', LOG_LEVEL: 'error' }),
  });
  try {
    await markStorage(server.context.storage, server.context.secret);
    return await work(server);
  } finally {
    await server.close();
  }
}

export async function startNode(settings: Settings, cleanups: Cleanups): Promise<Node> {
  const PORT = String(await freePort());
  let current = await startServerProcess({ ...settings, PORT });
  cleanups.add(() => current.stop('SIGKILL'));
  return {
    url: current.url,
    process: () => current,
    start: async () => void (current = await startServerProcess({ ...settings, PORT })),
  };
}
