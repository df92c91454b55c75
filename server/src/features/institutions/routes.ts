import type { Context, Feature } from '../../platform/feature';

export function createInstitutionsFeature(_context: Context): Feature {
  return { handlers: {} };
}
