import type { Context, Feature } from '../../platform/feature';

export function createDeletionFeature(_context: Context): Feature {
  return { handlers: {} };
}
