// Starts the demo server on the local network, and Metro beside it. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const port = process.env.PORT ?? '3000';
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

const children = [
  spawn(process.execPath, ['../dist/server/cli.js', 'demo'], {
    env: { HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [expo, 'start', ...process.argv.slice(2)], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, APP_DEVELOPMENT_PORT: port },
    stdio: 'inherit',
  }),
];

function stopBoth() {
  for (const child of children) child.kill();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopBoth();
  });
}
