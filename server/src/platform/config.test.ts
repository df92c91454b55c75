import { describe, expect, test } from 'vitest';
import { readConfig } from './config';
import { packageRoot } from './packagePaths';

const S3 = {
  S3_ENDPOINT: 'http://127.0.0.1:8333',
  S3_BUCKET: 'media',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'key',
};
const DATABASE_URL = 'postgres://app:hunter2@127.0.0.1/jobs';
const REDIS_URL = 'redis://127.0.0.1:6379';

describe('settings', () => {
  test('the defaults are private, durable and outside the package', () => {
    const config = readConfig({ PORT: '', DATABASE_URL: ' ' });
    expect(config).toMatchObject({
      port: 3000,
      host: '127.0.0.1',
      demo: false,
      trustProxy: false,
      timeZone: 'Asia/Shanghai',
      database: { kind: 'disk' },
      smsWebhook: null,
    });
    expect(config.dataDir.startsWith(packageRoot)).toBe(false);
  });

  test('a full set-up for several processes is read', () => {
    expect(
      readConfig({ DATABASE_URL, REDIS_URL, ...S3, PUBLIC_URL: 'https://Jobs.Example.com/' }),
    ).toMatchObject({
      database: { kind: 'server', url: DATABASE_URL },
      redisUrl: REDIS_URL,
      s3: { bucket: 'media', forcePathStyle: true },
      publicUrl: 'https://jobs.example.com',
    });
  });

  test.each([
    ['true', 1],
    ['2', 2],
    ['false', false],
    ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ])('TRUST_PROXY=%s', (TRUST_PROXY, expected) => {
    expect(readConfig({ TRUST_PROXY }).trustProxy).toEqual(expected);
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT must be a whole number'],
    [{ PORT: '70000' }, 'PORT must be a whole number'],
    [{ TIME_ZONE: 'Beijing' }, 'TIME_ZONE must be a time zone'],
    [{ PUBLIC_URL: 'jobs.example.com' }, 'PUBLIC_URL must be an address'],
    [{ PUBLIC_URL: 'https://example.com/jobs' }, 'PUBLIC_URL must have no path'],
    [{ DATABASE_URL: 'mysql://127.0.0.1/jobs' }, 'DATABASE_URL must be an address'],
    [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY must be'],
    [{ S3_BUCKET: 'media' }, 'S3_ENDPOINT is needed'],
    [{ REDIS_URL, ...S3 }, 'REDIS_URL needs DATABASE_URL'],
    [{ REDIS_URL, DATABASE_URL }, 'REDIS_URL needs the S3_* settings'],
  ])('%o is refused', (env, reason) => {
    expect(() => readConfig(env)).toThrow(reason);
  });

  test('every wrong setting is named at once, and no value is repeated', () => {
    const read = () => readConfig({ PORT: 'x', DATABASE_URL: 'app:hunter2@db' });
    expect(read).toThrow(/PORT.*DATABASE_URL/s);
    expect(read).not.toThrow('hunter2');
  });
});
