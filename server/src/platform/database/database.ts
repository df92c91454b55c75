import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { openInSteps } from '../cleanups';
import type { Config } from '../config';
import { OperatorError } from '../operatorError';
import { openEmbedded } from './embedded';

export type Database = NodePgDatabase;
/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export interface OpenDatabase {
  db: Database;
  pool: pg.Pool;
  close(): Promise<void>;
}

const OLDEST_SUPPORTED_SERVER = 15;

function createDatabase(pool: pg.Pool): Database {
  const db = drizzle(pool, { casing: 'snake_case' });
  const sessions = new WeakMap<pg.PoolClient, Database>();
  // Drizzle keeps the connection for ever when BEGIN fails, so restarts would drain the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      const session = sessions.get(client) ?? drizzle(client, { casing: 'snake_case' });
      sessions.set(client, session);
      return await session.transaction(work, options);
    } finally {
      client.release();
    }
  };
  return db;
}

async function checkServer(pool: pg.Pool): Promise<void> {
  const { rows } = await pool
    .query<{ version: number; encoding: string }>(
      `select current_setting('server_version_num')::int / 10000 as version,
              current_setting('server_encoding') as encoding`,
    )
    .catch((error: unknown) => {
      throw OperatorError.because('Cannot use the database at DATABASE_URL', error);
    });
  const { version, encoding } = rows[0]!;
  if (version < OLDEST_SUPPORTED_SERVER) {
    throw new OperatorError(
      `PostgreSQL ${OLDEST_SUPPORTED_SERVER} or later is needed, not ${version}.`,
    );
  }
  if (encoding !== 'UTF8') {
    throw new OperatorError(`The database must be encoded in UTF8, not ${encoding}.`);
  }
}

/** Opens the configured store behind one `pg` pool, without migrating it. */
export function openDatabase(
  config: Pick<Config, 'database' | 'dataDir'>,
  log: Logger,
): Promise<OpenDatabase> {
  return openInSteps(async (cleanups) => {
    const { database } = config;
    const pool =
      database.kind === 'server'
        ? new pg.Pool({
            connectionString: database.url,
            max: database.poolSize,
            // Idle connections keep their prepared statements.
            idleTimeoutMillis: 10 * 60_000,
            connectionTimeoutMillis: 10_000,
            keepAlive: true,
            keepAliveInitialDelayMillis: 10_000,
            // A high estimate makes PostgreSQL compile a query on every run: 100 ms for one of 2 ms.
            onConnect: (client) => client.query('set jit = off'),
          })
        : await openEmbedded(database, config.dataDir, log, cleanups);
    cleanups.add(() => pool.end());
    pool.on('error', (err) => log.warn({ err }, 'A database connection was lost'));
    // A connection lost mid-transaction fails its queries; unheard, it would also end the process.
    pool.on('connect', (client) => client.on('error', () => undefined));

    if (database.kind === 'server') await checkServer(pool);
    return { db: createDatabase(pool), pool, close: cleanups.run };
  });
}
