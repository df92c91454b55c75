import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { dist, readJson, root, withLock, withProgress } from './shell.mjs';

const NOT_A_SOURCE =
  /^(\..*|node_modules|dist|generated|ios|android|testing|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

export function listSources(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !NOT_A_SOURCE.test(name))
    .sort()
    .flatMap((name) => listSources(join(path, name)));
}

function hashSources(paths) {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', 'scripts/setup', ...paths].flatMap(listSources)) {
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/** Builds dist/NAME aside and swaps it in, so that a failed build leaves the last one whole. */
export async function buildIfStale(name, { label, sources, build }) {
  const [output, draft, previous, stampFile] = ['', '.new', '.old', '.json'].map((suffix) =>
    join(dist, name + suffix),
  );
  const askedAt = Date.now();

  await withLock(name, async () => {
    const startedAt = Date.now();
    const hash = hashSources(sources);
    const stamp = existsSync(output) ? readJson(stampFile) : null;
    const builtWhileWaiting = stamp?.startedAt >= askedAt && stamp.startedAt <= startedAt;
    if (stamp?.hash === hash || builtWhileWaiting) return;

    for (const leftover of [draft, previous]) rmSync(leftover, { recursive: true, force: true });
    await withProgress(label, () => build(draft));
    if (existsSync(output)) renameSync(output, previous);
    renameSync(draft, output);
    writeFileSync(stampFile, JSON.stringify({ hash, startedAt }));
    rmSync(previous, { recursive: true, force: true });
  });
}
