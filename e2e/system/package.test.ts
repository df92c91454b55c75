import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Cleanups } from '@art-jobs/server/platform/cleanups';
import { packageRoot } from '@art-jobs/server/platform/packagePaths';
import { noisyJpeg, uploadImage } from '@art-jobs/server/testing/mediaSamples';
import { runToEnd, startChild } from '@art-jobs/server/testing/processes/child';
import { environmentWith, untilServing } from '@art-jobs/server/testing/processes/serverProcess';
import { scratchFolder } from '@art-jobs/server/testing/scratchFolder';
import { expect, test } from 'vitest';
import { clientOf } from '../faults/people';
import { cleanupsAfterTest } from './cleanups';

/** As a user's own shell has it, without what `npm test` adds. */
function shellEnvironment(DATA_DIR: string) {
  const added = /^(npm_(?!config_)|npm_config_(local_)?prefix|INIT_CWD|NODE_ENV|NODE_PATH)/;
  return Object.fromEntries(
    Object.entries(environmentWith({ DATA_DIR })).filter(([name]) => !added.test(name)),
  );
}

async function npm(cwd: string, ...args: string[]) {
  const { status, output } = await runToEnd(
    'npm',
    [...args, '--prefer-offline', '--no-audit', '--no-fund'],
    { cwd, env: shellEnvironment(cwd) },
  );
  expect(status, output).toBe(0);
}

async function installAndRun(source: string, cleanups: Cleanups) {
  const dir = await scratchFolder(cleanups);
  writeFileSync(join(dir, 'package.json'), '{}');
  await npm(dir, 'install', source);
  expect(
    readdirSync(join(dir, 'node_modules')).filter((name) =>
      /^(@?expo|react-native|metro)/.test(name),
    ),
  ).toEqual([]);

  const artJobs = join(dir, 'node_modules', '.bin', 'art-jobs');
  const options = { cwd: dir, env: shellEnvironment(join(dir, 'data')) };
  expect((await runToEnd(artJobs, ['--help'], options)).output).toMatch(
    /demo.*start.*admin.*backup.*restore.*DATA_DIR/s,
  );

  const demo = await untilServing(startChild(artJobs, ['demo'], options));
  cleanups.add(demo.stop);
  const body = { email: 'seeker@demo.test', password: 'demo-password' };
  const seeker = clientOf(demo, await clientOf(demo).call('POST /auth/login', { body }));
  expect((await seeker.call('GET /jobs')).items.length).toBeGreaterThan(0);
  await uploadImage(seeker, await noisyJpeg());
  expect(existsSync(join(dir, 'data'))).toBe(false);

  const server = await untilServing(startChild(artJobs, ['start'], options));
  cleanups.add(server.stop);
  const script = /<script src="([^"]+)"/.exec(await (await fetch(server.url)).text())![1];
  const response = await fetch(server.url + script, { headers: { 'accept-encoding': 'br' } });
  expect(response.headers.get('content-encoding')).toBe('br');
  expect((await response.text()).length).toBeGreaterThan(100);
}

test('installed from a tarball, it runs the demo and the server without the Expo toolchain', async () => {
  const cleanups = cleanupsAfterTest();
  const dir = await scratchFolder(cleanups);
  await npm(packageRoot, 'pack', '--ignore-scripts', '--pack-destination', dir);
  await installAndRun(join(dir, readdirSync(dir)[0]), cleanups);
});

// It installs the whole toolchain and builds the web app from nothing, which takes minutes.
if (process.env.TEST_GIT_INSTALL) {
  test('installed from a git URL, it does the same', { timeout: 1_200_000 }, () =>
    installAndRun(`git+${pathToFileURL(packageRoot).href.replace(/\/$/, '')}`, cleanupsAfterTest()),
  );
}
