import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const dist = join(root, 'dist');

/** Settings of the npm that started us, such as a global install from git, that ours must not get. */
const OUTER_NPM_SETTING =
  /^npm_config_(global|location|prefix|local_prefix|install_links|dry_run|json|omit|workspaces?)$/i;

/** Progress goes to standard error, which leaves standard output to the command itself. */
export function say(text) {
  process.stderr.write(`${text}\n`);
}

export function readJson(path) {
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : null;
}

export async function npm(args, extraEnv = {}) {
  const env = Object.entries(process.env).filter(([name]) => !OUTER_NPM_SETTING.test(name));
  const child = spawn('npm', args, {
    cwd: root,
    env: { ...Object.fromEntries(env), ...extraEnv },
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32',
  });
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`"npm ${args.join(' ')}" failed.`);
}

/** Names the step, and shows that it is still going. */
export async function withProgress(label, work) {
  const startedAt = Date.now();
  const elapsed = () => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  say(`${label}…`);
  const ticker = setInterval(() => say(`${label}… ${elapsed()}`), 15_000);
  try {
    await work();
    say(`${label}: done in ${elapsed()}.`);
  } finally {
    clearInterval(ticker);
  }
}

function tryLock(path) {
  try {
    writeFileSync(path, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
  try {
    process.kill(Number(readFileSync(path, 'utf8')), 0);
  } catch (error) {
    if (error.code === 'ESRCH') rmSync(path, { force: true });
  }
  return false;
}

/** Lets one command at a time do this step. */
export async function withLock(name, work) {
  const path = join(dist, `${name}.lock`);
  mkdirSync(dist, { recursive: true });
  for (let tries = 0; !tryLock(path); tries++) {
    if (tries === 1) say(`Waiting for the command that holds ${path}…`);
    await sleep(300);
  }
  try {
    await work();
  } finally {
    rmSync(path, { force: true });
  }
}
