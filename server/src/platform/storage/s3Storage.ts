import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  NotFound,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Config } from '../config';
import { OperatorError } from '../operatorError';
import { checkedKey, MissingFileError, type OpenStorage } from './storage';

export function createS3Client(config: S3Config): S3Client {
  const { endpoint, region, forcePathStyle, accessKeyId, secretAccessKey } = config;
  // The version is pinned to one that supports this Node.js, so its notice is no news.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  return new S3Client({
    endpoint,
    region,
    forcePathStyle,
    // Given here, so that the SDK never looks for credentials elsewhere.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // Callers log failures, and the SDK would add lines that are not JSON.
    logger: { debug() {}, info() {}, warn() {}, error() {} },
    // Many compatible stores reject the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      // Each video being watched holds a socket.
      httpAgent: { maxSockets: 2000 },
      httpsAgent: { maxSockets: 2000 },
    },
  });
}

export async function openS3Storage(config: S3Config): Promise<OpenStorage> {
  const client = createS3Client(config);
  const locate = (key: string): { Bucket: string; Key: string } => ({
    Bucket: config.bucket,
    Key: checkedKey(key),
  });

  try {
    await client.send(new HeadBucketCommand({ Bucket: config.bucket }));
  } catch (error) {
    client.destroy();
    const problem = `Cannot use the bucket "${config.bucket}" at S3_ENDPOINT`;
    if (error instanceof NotFound) throw OperatorError.because(problem, 'it does not exist');
    const wasAnswered = error instanceof Error && '$fault' in error;
    throw OperatorError.because(problem, wasAnswered ? 'it refused the keys or region' : error);
  }

  return {
    async putFile(key, localPath) {
      const { size } = await stat(localPath);
      const body = createReadStream(localPath);
      try {
        await client.send(
          new PutObjectCommand({ ...locate(key), Body: body, ContentLength: size }),
        );
      } finally {
        body.destroy();
      }
    },
    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      try {
        const { Body } = await client.send(new GetObjectCommand({ ...locate(key), Range }));
        return Body as Readable;
      } catch (error) {
        throw error instanceof NoSuchKey ? new MissingFileError(key) : error;
      }
    },
    async remove(key) {
      await client.send(new DeleteObjectCommand(locate(key)));
    },
    close: () => client.destroy(),
  };
}
