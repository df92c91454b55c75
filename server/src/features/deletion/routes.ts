import type { Context, Feature } from '../../platform/feature';
import { deleteAccount } from './deleteAccount';
import { purgeDeletedAccounts } from './purge';

export function createDeletionFeature(context: Context): Feature {
  return {
    handlers: { 'DELETE /me': ({ viewer }) => deleteAccount(context, viewer.userId) },
    tasks: [
      {
        name: 'purge-deleted-accounts',
        everyMs: 60 * 60 * 1000,
        run: () => purgeDeletedAccounts(context),
      },
    ],
  };
}
