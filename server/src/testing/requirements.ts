import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** The first of these programs that is installed, as a full path. */
export function findProgram(...names: string[]): string | null {
  // Debian keeps PostgreSQL's server programs off the PATH.
  const postgresDirs = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES).map((version) => join(DEBIAN_POSTGRES, version, 'bin'))
    : [];
  const dirs = [...(process.env.PATH ?? '').split(delimiter), ...postgresDirs];
  const candidates = names.flatMap((name) => dirs.map((dir) => join(dir, name)));
  return candidates.find((path) => existsSync(path)) ?? null;
}

export function findChromium(): string | null {
  const onMac = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
  return (
    process.env.CHROMIUM_PATH ||
    findProgram('chromium', 'chromium-browser', 'google-chrome') ||
    (existsSync(onMac) ? onMac : null)
  );
}

const REQUIREMENTS = {
  chromium: { isMet: findChromium, need: 'Chromium on PATH or at CHROMIUM_PATH' },
  databaseUrl: {
    isMet: () => process.env.TEST_DATABASE_URL,
    need: 'a PostgreSQL server at TEST_DATABASE_URL',
  },
  postgres: { isMet: () => findProgram('initdb'), need: "PostgreSQL's initdb on PATH" },
  redis: {
    isMet: () => findProgram('redis-server', 'valkey-server'),
    need: 'redis-server or valkey-server on PATH',
  },
  s3: { isMet: () => findProgram('weed'), need: "SeaweedFS's weed on PATH" },
};

export type Requirement = keyof typeof REQUIREMENTS;

/** For `describe.skipIf`. Says what is skipped and why; under CI, throws instead. */
export function lacks(tests: string, ...requirements: Requirement[]): boolean {
  const missing = requirements.map((name) => REQUIREMENTS[name]).filter(({ isMet }) => !isMet());
  if (missing.length === 0) return false;
  const reason = `${tests} need ${missing.map(({ need }) => need).join(' and ')}.`;
  if (process.env.CI) throw new Error(reason);
  process.stderr.write(`SKIPPED: ${reason}\n`);
  return true;
}
