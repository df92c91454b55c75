import type { Context, Feature } from '../../platform/feature';

export function createModerationFeature(_context: Context): Feature {
  return { handlers: {} };
}
