import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';
import { OperatorError } from '../operatorError';
import { migrationsDir } from '../packagePaths';
import { ADVISORY_LOCKS } from './advisoryLocks';
import { inTransaction } from './inTransaction';

export interface Migration {
  hash: string;
  statements: string[];
}

export function readMigrations(migrationsFolder = migrationsDir): Migration[] {
  return readMigrationFiles({ migrationsFolder }).map(({ hash, sql }) => ({
    hash,
    statements: sql,
  }));
}

/** The hashes of the migrations that the database has had, in order. */
export async function appliedMigrations(client: Pick<pg.Pool, 'query'>): Promise<string[]> {
  const { rows } = await client.query<{ found: boolean }>(
    `select to_regclass('migrations.applied') is not null as found`,
  );
  if (!rows[0]?.found) return [];
  const applied = await client.query<{ hash: string }>(
    'select hash from migrations.applied order by position',
  );
  return applied.rows.map((row) => row.hash);
}

export function refuseUnknownMigrations(applied: string[], known: Migration[]): void {
  if (applied.some((hash, position) => known[position]?.hash !== hash)) {
    throw new OperatorError(
      'This data was written by a newer release of Art Jobs, and has been left untouched. ' +
        'Install that release or a later one.',
    );
  }
}

/** Applies what is missing, inside the caller's transaction. */
export async function applyMigrations(
  client: pg.ClientBase,
  migrations: Migration[],
): Promise<void> {
  await client.query('select pg_advisory_xact_lock($1)', [ADVISORY_LOCKS.migration]);
  const applied = await appliedMigrations(client);
  refuseUnknownMigrations(applied, migrations);
  if (applied.length === 0) {
    await client.query(`create schema if not exists migrations;
      create table if not exists migrations.applied (position int primary key, hash text not null)`);
  }
  for (const [position, { hash, statements }] of migrations.entries()) {
    if (position < applied.length) continue;
    for (const statement of statements) await client.query(statement);
    await client.query('insert into migrations.applied values ($1, $2)', [position, hash]);
  }
}

/** All or nothing, and once only when several processes start together. */
export function migrate(pool: pg.Pool, migrations = readMigrations()): Promise<void> {
  return inTransaction(pool, 'begin', (client) => applyMigrations(client, migrations));
}
