import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** False in the bundle, whose files all sit in dist/server. */
export const runsFromSource = import.meta.url.endsWith('.ts');

export const packageRoot = fileURLToPath(
  new URL(runsFromSource ? '../../..' : '../..', import.meta.url),
);

export const migrationsDir = join(packageRoot, 'server', 'migrations');

export function builtWebDir(): string | null {
  const webDir = join(packageRoot, 'dist', 'web');
  return existsSync(join(webDir, 'index.html')) ? webDir : null;
}
