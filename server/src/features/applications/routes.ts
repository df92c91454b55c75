import type { Context, Feature } from '../../platform/feature';

export function createApplicationsFeature(_context: Context): Feature {
  return { handlers: {} };
}
