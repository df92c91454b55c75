import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import express from 'express';
import { afterAll, expect, test } from 'vitest';
import { securityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;
const INLINE = 'window.started = true';
const parent = mkdtempSync(join(tmpdir(), '.art-jobs-web-'));
const webDir = join(parent, 'web');
mkdirSync(webDir);
writeFileSync(join(parent, 'private.txt'), 'private');
writeFileSync(
  join(webDir, 'index.html'),
  `<script>${INLINE}</script><script src="/${SCRIPT}"></script>`,
);
writeFileSync(join(webDir, SCRIPT), 'app()');
writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync('app()'));
writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync('app()'));

const server = express()
  .use(securityHeaders({ webDir, publicUrl: null }), serveWebApp(webDir))
  .listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => {
  server.close();
  rmSync(parent, { recursive: true });
});

const get = (path: string, accepted = 'identity') =>
  fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`, {
    headers: { 'accept-encoding': accepted },
  });

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a client that accepts %s gets %s, to keep for good', async (accepted, encoding) => {
  const response = await get(`/${SCRIPT}`, accepted);
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('content-type')).toContain('javascript');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(await response.text()).toBe('app()');
});

test("a screen's address gets the page, which is never kept stale", async () => {
  const response = await get('/jobs/42');
  expect(response.headers.get('cache-control')).toBe('no-cache');
  expect(await response.text()).toContain(INLINE);
});

test.each(['/gone.js', '/api/unknown', '/..%2Fprivate.txt', '/%E0%A4%A.js', '/a%00.js'])(
  '%s is not found',
  async (path) => {
    expect((await get(path)).status).toBe(404);
  },
);

test("the policy allows the page's own inline script and no other, also on plain HTTP", async () => {
  const { headers } = await get('/');
  const hash = createHash('sha256').update(INLINE).digest('base64');
  expect(headers.get('content-security-policy')).toContain(`script-src 'self' 'sha256-${hash}';`);
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});
