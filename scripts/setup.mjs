// Usage: node scripts/setup.mjs [server] [web]
// Installs and builds what is missing or stale. It runs before anything is installed, so it and
// the modules that it imports at the top use nothing but Node.js.
import { buildIfStale } from './setup/buildIfStale.mjs';
import { INSTALLING, installIfStale } from './setup/install.mjs';
import { serverBuild } from './setup/serverBuild.mjs';
import { say } from './setup/shell.mjs';
import { webBuild } from './setup/webBuild.mjs';

const BUILDS = { server: serverBuild, web: webBuild };

async function setUp(names) {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new Error(`Art Jobs needs Node.js 20.19 or later, and this is ${process.version}.`);
  }
  await installIfStale();
  for (const name of names) await buildIfStale(name, BUILDS[name]);
}

// Our own install runs the `prepare` script, which is this one.
if (!process.env[INSTALLING]) {
  await setUp(process.argv.slice(2)).catch((error) => {
    say(error.message);
    process.exit(1);
  });
}
