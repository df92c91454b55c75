import type { Context, Feature } from '../../platform/feature';

export function createLearningFeature(_context: Context): Feature {
  return { handlers: {} };
}
