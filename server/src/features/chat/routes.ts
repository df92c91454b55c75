import type { Context, Feature } from '../../platform/feature';

export function createChatFeature(_context: Context): Feature {
  return { handlers: {} };
}
