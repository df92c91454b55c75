import type { Context, Feature } from '../../platform/feature';

export function createCandidatesFeature(_context: Context): Feature {
  return { handlers: {} };
}
