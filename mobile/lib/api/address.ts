import { serverOrigin } from '@/lib/platform/serverOrigin';

export const apiBase = `${serverOrigin}/api`;

/** Makes a URL from the server, such as `/api/media/…`, absolute. Any other URL passes through. */
export function mediaUrl(url: string): string {
  return url.startsWith('/') ? serverOrigin + url : url;
}
