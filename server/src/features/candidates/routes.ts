import type { Context, Feature } from '../../platform/feature';
import { forgetOldLists, todaysCandidates } from './today';

export function createCandidatesFeature(context: Context): Feature {
  return {
    handlers: {
      'GET /candidates/today': ({ viewer, query }) => todaysCandidates(context, viewer, query),
    },
    tasks: [
      {
        name: 'forget-old-lists',
        everyMs: 24 * 60 * 60 * 1000,
        run: () => forgetOldLists(context),
      },
    ],
  };
}
