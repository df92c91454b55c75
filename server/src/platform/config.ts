import { resolve } from 'node:path';
import envPaths from 'env-paths';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';
import { OperatorError } from './operatorError';
import { builtWebDir } from './packagePaths';

export type DatabaseConfig =
  /** `templateFile` caches an empty cluster, which makes the next start much quicker. */
  | { kind: 'memory'; templateFile?: string }
  | { kind: 'disk' }
  | { kind: 'server'; url: string; poolSize: number };

export interface S3Config {
  bucket: string;
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  forcePathStyle: boolean;
}

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  /** An origin, with no trailing slash. */
  publicUrl: string | null;
  timeZone: string;
  /** Express's `trust proxy`: off, a number of hops, or addresses and subnets. */
  trustProxy: false | number | string[];
  demo: boolean;
  webDir: string | null;
  database: DatabaseConfig;
  redisUrl: string | null;
  s3: S3Config | null;
  smsWebhook: { url: string; token: string | null } | null;
  logLevel: LevelWithSilent;
}

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const address = (...schemes: string[]): z.ZodURL =>
  z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    error: `must be an address that starts with ${schemes.map((s) => `${s}://`).join(' or ')}`,
    abort: true,
  });

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustProxy = z.string().transform((text, context): Config['trustProxy'] => {
  if (text === 'false' || text === '0') return false;
  // Express's own `true` believes any forwarded address, so a client could dodge the limits.
  if (text === 'true') return 1;
  if (/^\d+$/.test(text)) return Number(text);
  const addresses = text.split(',').map((part) => part.trim());
  if (addresses.every((part) => proxyAddress.safeParse(part).success)) return addresses;
  context.addIssue('must be the number of proxies, or their addresses separated by commas');
  return z.NEVER;
});

const S3_REQUIRED = [
  'S3_BUCKET',
  'S3_ENDPOINT',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('art-jobs', { suffix: '' }).data),
  PUBLIC_URL: address('https', 'http')
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path')
    .optional(),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a time zone such as Asia/Shanghai')
    .default('Asia/Shanghai'),
  TRUST_PROXY: trustProxy.default(false),
  DATABASE_URL: address('postgres', 'postgresql').optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  REDIS_URL: address('redis', 'rediss').optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address('https', 'http').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_FORCE_PATH_STYLE: z.stringbool({ error: 'must be true or false' }).default(true),
  SMS_WEBHOOK_URL: address('https', 'http')
    .refine((url) => !new URL(url).username, 'must hold no password; use SMS_WEBHOOK_TOKEN')
    .optional(),
  SMS_WEBHOOK_TOKEN: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
});
type Settings = z.infer<typeof settingsSchema>;

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

function findConflicts(settings: Settings): string[] {
  const conflicts: string[] = [];
  const missingS3 = S3_REQUIRED.filter((name) => !settings[name]);
  const usesS3 = missingS3.length < S3_REQUIRED.length;
  if (usesS3) conflicts.push(...missingS3.map((name) => `${name} is needed for S3 storage`));
  if (settings.REDIS_URL && !settings.DATABASE_URL) {
    conflicts.push('REDIS_URL needs DATABASE_URL, or each process would keep its own chats');
  }
  if (settings.REDIS_URL && !usesS3) {
    conflicts.push('REDIS_URL needs the S3_* settings, or each process would keep its own media');
  }
  return conflicts;
}

function readS3(settings: Settings): S3Config | null {
  const { S3_BUCKET, S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = settings;
  if (!S3_BUCKET || !S3_ENDPOINT || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) return null;
  return {
    bucket: S3_BUCKET,
    endpoint: S3_ENDPOINT,
    region: settings.S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    forcePathStyle: settings.S3_FORCE_PATH_STYLE,
  };
}

function refuse(problems: string[]): never {
  throw new OperatorError(['Check these settings:', ...problems].join('\n  '));
}

/** Reads the settings, naming every wrong one. An empty value counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data: settings, error } = settingsSchema.safeParse(given);
  if (error) refuse(error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`));
  const conflicts = findConflicts(settings);
  if (conflicts.length > 0) refuse(conflicts);

  return {
    port: settings.PORT,
    host: settings.HOST,
    // npm runs scripts in the package's folder and leaves the caller's in INIT_CWD.
    dataDir: resolve(env.INIT_CWD ?? '', settings.DATA_DIR),
    publicUrl: settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).origin : null,
    timeZone: settings.TIME_ZONE,
    trustProxy: settings.TRUST_PROXY,
    demo: false,
    webDir: builtWebDir(),
    database: settings.DATABASE_URL
      ? { kind: 'server', url: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE }
      : { kind: 'disk' },
    redisUrl: settings.REDIS_URL ?? null,
    s3: readS3(settings),
    smsWebhook: settings.SMS_WEBHOOK_URL
      ? { url: settings.SMS_WEBHOOK_URL, token: settings.SMS_WEBHOOK_TOKEN ?? null }
      : null,
    logLevel: settings.LOG_LEVEL,
  };
}
