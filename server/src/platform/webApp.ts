import { existsSync } from 'node:fs';
import { extname, join, posix } from 'node:path';
import { Router } from 'express';

const SUFFIXES: Record<string, string> = { br: '.br', gzip: '.gz' };
const HASHED_NAME = /[-.][0-9a-f]{32}[.@]/;

function decodePath(path: string): string | null {
  try {
    return posix.normalize(decodeURIComponent(path));
  } catch {
    return null;
  }
}

/** Serves the exported web app. A path with no extension is a screen, and gets index.html. */
export function serveWebApp(webDir: string): Router {
  return Router().use((request, response, next) => {
    const path = decodePath(request.path);
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (!isRead || !path || /^\/api(\/|$)/.test(path)) return next();

    const file = extname(path) ? path : '/index.html';
    if (!existsSync(join(webDir, file))) return next();

    const encoding = Object.keys(SUFFIXES).find(
      (name) => request.acceptsEncodings(name) && existsSync(join(webDir, file + SUFFIXES[name])),
    );
    const headers = {
      'Cache-Control': HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ...(encoding && { 'Content-Encoding': encoding }),
    };
    response
      .vary('Accept-Encoding')
      .type(extname(file))
      .sendFile(
        encoding ? file + SUFFIXES[encoding] : file,
        // npm packs every file with one fixed date, so dates and sizes cannot tell releases apart.
        { root: webDir, headers, etag: false, lastModified: false, acceptRanges: false },
      );
  });
}
