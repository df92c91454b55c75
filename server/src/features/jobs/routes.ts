import type { Context, Feature } from '../../platform/feature';

export function createJobsFeature(_context: Context): Feature {
  return { handlers: {} };
}
