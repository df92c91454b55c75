import { execFileSync, type SpawnOptions } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  CreateBucketCommand,
  DeleteBucketPolicyCommand,
  PutBucketPolicyCommand,
  PutObjectCommand,
} from '@aws-sdk/client-s3';
import type { S3Config } from '../../platform/config';
import { createS3Client } from '../../platform/storage/s3Storage';
import { findProgram } from '../requirements';
import { queryOnce } from '../scratchDatabase';
import { freePort, runToEnd, startChild, untilReady, type Child } from './child';

/** A real server on loopback, with a temporary folder. It can be stopped and started again. */
export interface Service {
  url: string;
  pid(): number;
  start(): Promise<void>;
  /** Ends it abruptly, as a crash would. */
  stop(): Promise<void>;
  /** Ends it and deletes its data. */
  close(): Promise<void>;
}

const scratchDir = (name: string): Promise<string> => mkdtemp(join(tmpdir(), `art-jobs-${name}-`));

function program(...names: string[]): string {
  const path = findProgram(...names);
  if (!path) throw new Error(`${names[0]} is not installed, or not on PATH.`);
  return path;
}

async function startService(recipe: {
  url: string;
  dir: string;
  launch(): Child;
  isReady(child: Child): unknown;
  stopSignal?: NodeJS.Signals;
}): Promise<Service> {
  let child: Child;
  const service: Service = {
    url: recipe.url,
    pid: () => child.pid,
    async start() {
      child = recipe.launch();
      await untilReady(child, () => recipe.isReady(child));
    },
    stop: async () => void (await child.stop(recipe.stopSignal ?? 'SIGKILL')),
    async close() {
      await service.stop();
      await rm(recipe.dir, { recursive: true, force: true });
    },
  };
  await service.start();
  return service;
}

export async function startPostgres(extraArgs: string[] = []): Promise<Service> {
  const [dir, port] = await Promise.all([scratchDir('postgres'), freePort()]);
  const options: SpawnOptions = { cwd: dir };
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
    await chown(dir, (options.uid = id('-u')), (options.gid = id('-g')));
  }
  const initArgs = [
    '-D',
    dir,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ];
  const { status, output } = await runToEnd(program('initdb'), initArgs, options);
  if (status !== 0) throw new Error(output);

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const args = ['-D', dir, '-h', '127.0.0.1', '-p', String(port), '-k', '', ...extraArgs];
  return startService({
    url,
    dir,
    launch: () => startChild(program('postgres'), args, options),
    isReady: () => queryOnce(url, 'select 1'),
    // No checkpoint is written, so the next start recovers from the log.
    stopSignal: 'SIGQUIT',
  });
}

export async function startRedis(): Promise<Service> {
  const [dir, port] = await Promise.all([scratchDir('redis'), freePort()]);
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  return startService({
    url: `redis://127.0.0.1:${port}`,
    dir,
    launch: () => startChild(program('redis-server', 'valkey-server'), args, { cwd: dir }),
    isReady: (child) => child.output().includes('Ready to accept connections'),
  });
}

export interface S3Service extends Service {
  createBucket(): Promise<S3Config>;
  /** Sets or lifts a bucket policy that denies writes. It applies a moment later. */
  setWritable(bucket: string, isWritable: boolean): Promise<void>;
}

/** SeaweedFS. */
export async function startS3(): Promise<S3Service> {
  const dir = await scratchDir('s3');
  const keys = { accessKey: 'test-key', secretKey: randomBytes(16).toString('hex') };
  const identity = { name: 'test', credentials: [keys], actions: ['Admin'] };
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities: [identity] }));

  const port = await freePort();
  const args = [
    ...['server', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-master.raftHashicorp', '-master.electionTimeout=1s', '-master.volumeSizeLimitMB=256'],
    ...['-volume.max=200', '-volume.minFreeSpace=100MiB', '-filer.localSocket=filer.sock'],
    ...[
      '-s3',
      '-s3.config=s3.json',
      `-s3.port=${port}`,
      '-s3.port.iceberg=0',
      '-s3.localSocket=s3.sock',
    ],
  ];
  for (const part of ['master', 'volume', 'filer']) args.push(`-${part}.port=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3'])
    args.push(`-${part}.port.grpc=${await freePort()}`);

  const url = `http://127.0.0.1:${port}`;
  const configOf = (bucket: string): S3Config => ({
    bucket,
    endpoint: url,
    region: 'us-east-1',
    accessKeyId: keys.accessKey,
    secretAccessKey: keys.secretKey,
    forcePathStyle: true,
  });
  const client = createS3Client(configOf(''));

  async function createBucket(): Promise<S3Config> {
    const Bucket = `media-${randomBytes(4).toString('hex')}`;
    await client.send(new CreateBucketCommand({ Bucket }));
    // It accepts buckets a moment before it can store anything.
    await client.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: 'ready' }));
    return configOf(Bucket);
  }

  const launch = (): Child => startChild(program('weed'), args, { cwd: dir });
  const service = await startService({ url, dir, launch, isReady: createBucket });
  return {
    ...service,
    createBucket,
    async setWritable(Bucket, isWritable) {
      if (isWritable) return void (await client.send(new DeleteBucketPolicyCommand({ Bucket })));
      const denial = {
        Effect: 'Deny',
        Principal: '*',
        Action: 's3:PutObject',
        Resource: `arn:aws:s3:::${Bucket}/*`,
      };
      const Policy = JSON.stringify({ Version: '2012-10-17', Statement: [denial] });
      await client.send(new PutBucketPolicyCommand({ Bucket, Policy }));
    },
  };
}

export function s3Settings(config: S3Config): Record<string, string> {
  return {
    S3_ENDPOINT: config.endpoint,
    S3_BUCKET: config.bucket,
    S3_ACCESS_KEY_ID: config.accessKeyId,
    S3_SECRET_ACCESS_KEY: config.secretAccessKey,
  };
}
