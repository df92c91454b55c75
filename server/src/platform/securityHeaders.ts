import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from './config';

/** The inline scripts of our own index.html are allowed by hash, and no others. */
function inlineScriptHashes(webDir: string | null): string[] {
  if (!webDir) return [];
  const html = readFileSync(join(webDir, 'index.html'), 'utf8');
  return [...html.matchAll(/<script\b[^>]*>(.*?)<\/script>/gs)]
    .flatMap(([, script]) => script || [])
    .map((script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`);
}

export function securityHeaders(config: Pick<Config, 'webDir' | 'publicUrl'>): RequestHandler {
  const isHttps = config.publicUrl?.startsWith('https:') ?? false;
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...inlineScriptHashes(config.webDir)],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Picked files are shown and read through blob: and data: addresses.
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Browsers complain of these on plain HTTP, as when a phone opens the demo by address.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    xFrameOptions: { action: 'deny' },
  });
}
