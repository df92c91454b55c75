import type { Context, Feature } from '../../platform/feature';

export function createMediaFeature(_context: Context): Feature {
  return { handlers: {} };
}
