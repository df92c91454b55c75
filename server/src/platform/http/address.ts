import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

/** The caller's address for limits. An IPv6 subscriber holds a whole subnet, which counts as one. */
export function addressOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}
