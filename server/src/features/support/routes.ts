import type { Context, Feature } from '../../platform/feature';

export function createSupportFeature(_context: Context): Feature {
  return { handlers: {} };
}
