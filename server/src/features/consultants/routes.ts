import type { Context, Feature } from '../../platform/feature';

export function createConsultantsFeature(_context: Context): Feature {
  return { handlers: {} };
}
