import type { Context, Feature } from '../../platform/feature';

export function createSeekersFeature(_context: Context): Feature {
  return { handlers: {} };
}
