// Usage: tsx scripts/withPostgres.ts COMMAND...
// Runs the command with TEST_DATABASE_URL set to a temporary PostgreSQL server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '@art-jobs/server/testing/processes/services';

const [command = 'npm', ...args] = process.argv.slice(2);
const postgres = await startPostgres();
try {
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  const [status] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
  process.exitCode = status ?? 1;
} finally {
  await postgres.close();
}
