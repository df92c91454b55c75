import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { ADVISORY_LOCKS } from '../platform/database/advisoryLocks';
import { databaseErrorOf } from '../platform/database/errors';
import { OperatorError } from '../platform/operatorError';

/** A running server's claim on its PostgreSQL database: a lock that its death releases. */
export interface Seat {
  hasPeers(): Promise<boolean>;
  /** Lets the next starting process in. They join one at a time, so each sees all before it. */
  finishJoining(): Promise<void>;
  leave(): Promise<void>;
}

const LOCK_NOT_AVAILABLE = '55P03';

export class SeatTakenError extends OperatorError {
  constructor() {
    super(
      'Another Art Jobs server is using this database. Several can run only when each has ' +
        'REDIS_URL and the S3_* settings; otherwise chat and media would be split between them.',
    );
  }
}

async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  client.on('error', () => undefined);
  await client.connect().catch((error: unknown) => {
    throw OperatorError.because('Cannot use the database at DATABASE_URL', error);
  });
  return client;
}

async function sit(client: pg.Client, isShared: boolean): Promise<void> {
  // The wait lets PostgreSQL notice a process that has just died. The keepalive does the same,
  // within a minute, for a machine that vanished.
  await client.query(`set lock_timeout = '3s'; set idle_session_timeout = 0;
    set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3`);
  await client.query(`select pg_advisory_lock${isShared ? '_shared' : ''}($1)`, [
    ADVISORY_LOCKS.seat,
  ]);
}

/** Processes that meet through Redis share the seat. Any other must have it alone. */
export async function takeSeat(url: string, isShared: boolean, log: Logger): Promise<Seat> {
  let client = await connect(url);
  let hasLeft = false;
  try {
    await client.query('select pg_advisory_lock($1)', [ADVISORY_LOCKS.joining]);
    await sit(client, isShared);
  } catch (error) {
    await client.end();
    throw databaseErrorOf(error)?.code === LOCK_NOT_AVAILABLE ? new SeatTakenError() : error;
  }

  async function retakeWhenLost(): Promise<void> {
    await new Promise((resolve) => client.once('end', resolve));
    while (!hasLeft) {
      try {
        client = await connect(url);
        await sit(client, isShared);
        return void (hasLeft ? client.end() : retakeWhenLost());
      } catch (error) {
        if (databaseErrorOf(error)?.code === LOCK_NOT_AVAILABLE)
          log.error(new SeatTakenError().message);
        await client.end();
        await sleep(1000, undefined, { ref: false });
      }
    }
  }
  void retakeWhenLost();

  return {
    async hasPeers() {
      const { rowCount } = await client.query(
        `select from pg_locks
          where locktype = 'advisory' and objid = $1 and granted and pid <> pg_backend_pid()
            and database = (select oid from pg_database where datname = current_database())`,
        [ADVISORY_LOCKS.seat],
      );
      return Boolean(rowCount);
    },
    async finishJoining() {
      await client.query('select pg_advisory_unlock($1)', [ADVISORY_LOCKS.joining]);
    },
    async leave() {
      hasLeft = true;
      await client.end();
    },
  };
}
