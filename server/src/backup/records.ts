import pg from 'pg';
import type { Footer } from './format';

type Client = pg.ClientBase;

const ROWS_PER_BATCH = 1000;

const qualified = (table: string): string => `public.${pg.escapeIdentifier(table)}`;

/** Makes a row's text form the same whatever the server's own settings are. */
export async function pinTextFormats(client: Client): Promise<void> {
  await client.query(`set local datestyle = 'ISO'; set local intervalstyle = 'postgres';
    set local timezone = 'UTC'; set local extra_float_digits = 3; set local bytea_output = 'hex';
    set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`);
}

export async function listTables(client: Client): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map((row) => row.name);
}

export async function hasRows(client: Client, table: string): Promise<boolean> {
  return Boolean((await client.query(`select from ${qualified(table)} limit 1`)).rowCount);
}

/** Streams a one-column query through a cursor, so that memory stays flat. */
async function* inBatches(client: Client, query: string): AsyncGenerator<string[]> {
  await client.query(`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await client.query<[string]>({
      text: `fetch ${ROWS_PER_BATCH} from batches`,
      rowMode: 'array',
    });
    if (rows.length === 0) break;
    yield rows.flat();
  }
  await client.query('close batches');
}

export function readRows(client: Client, table: string): AsyncGenerator<string[]> {
  return inBatches(client, `select row(source.*)::text from ${qualified(table)} source`);
}

export function readMediaKeys(client: Client): AsyncGenerator<string[]> {
  return inBatches(
    client,
    'select key from media, unnest(array[path, thumb_path]) key where key is not null',
  );
}

export async function readSequences(client: Client): Promise<Footer['sequences']> {
  const { rows } = await client.query<Footer['sequences'][number]>(
    `select sequencename as name, last_value::text as value
       from pg_sequences where schemaname = 'public' and last_value is not null`,
  );
  return rows;
}

export async function writeSequences(
  client: Client,
  sequences: Footer['sequences'],
): Promise<void> {
  for (const { name, value } of sequences) {
    await client.query('select setval($1::regclass, $2)', [qualified(name), value]);
  }
}

export async function writeRows(client: Client, table: string, rows: string[]): Promise<void> {
  const stored = await client.query<{ columns: string }>(
    `select string_agg(quote_ident(attname), ', ') as columns from pg_attribute
      where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    [qualified(table)],
  );
  const { columns } = stored.rows[0]!;
  await client.query(
    `insert into ${qualified(table)} (${columns}) overriding system value
     select ${columns} from unnest($1::${qualified(table)}[])`,
    [rows],
  );
}

/** Lets tables be loaded in any order. Putting the keys back checks every row. */
export async function withoutForeignKeys(client: Client, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await client.query<{ remove: string; add: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
            format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                   pg_get_constraintdef(oid)) as add
       from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
      order by oid`,
  );
  for (const key of keys) await client.query(key.remove);
  await load();
  for (const key of keys) await client.query(key.add);
}
