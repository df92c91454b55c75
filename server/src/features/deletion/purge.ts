import { eq } from 'drizzle-orm';
import type { Platform } from '../../platform/platform';
import { users } from '../accounts/tables';
import { purgeChatsOf } from '../chat/purge';
import { forgetPoster } from '../jobs/stewardship';
import { removeUploadsOf } from '../media/removal';
import { forgetSubject } from '../moderation/purge';
import { pendingPurges } from './tables';

/** Each step is safe to repeat. Most of her rows go with her own, by their foreign keys. */
async function purge(platform: Platform, userId: string): Promise<void> {
  await platform.db.transaction(async (tx) => {
    await purgeChatsOf(tx, userId);
    await forgetPoster(tx, userId);
    await forgetSubject(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
  });
  await removeUploadsOf(platform, userId);
  await platform.db.delete(pendingPurges).where(eq(pendingPurges.userId, userId));
}

export async function purgeDeletedAccounts(platform: Platform): Promise<void> {
  for (const { userId } of await platform.db.select().from(pendingPurges)) {
    await purge(platform, userId).catch((err: unknown) =>
      platform.log.error({ err }, 'A deleted account was not purged; the next run tries again'),
    );
  }
}
