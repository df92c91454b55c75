import type { Redis } from 'ioredis';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/database';
import type { CreateRateLimiter } from './rateLimiter';
import type { SmsGateway } from './sms';
import type { Storage } from './storage/storage';

/** Everything outside the process that features may use. */
export interface Platform {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Database;
  /** The pool under `db`, for hand-written statements on hot paths. */
  pool: Pick<Pool, 'query'>;
  storage: Storage;
  /** Null when the operator has set no webhook. */
  sms: SmsGateway | null;
  /** Null on a single process. */
  redis: Redis | null;
  /** Signs tokens and media links; the same in every process. */
  secret: Uint8Array;
  createRateLimiter: CreateRateLimiter;
  close(): Promise<void>;
}
