import type { Context } from '../../platform/feature';
import { updateUser } from '../accounts/profile';
import { endUserSessions } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import { announceApplications, withdrawApplicationsOf } from '../applications/moves';
import { closeChatsOfUser } from '../chat/standing';
import { releaseClaims } from '../consultants/claims';
import { leaveInstitution } from '../institutions/leaving';
import { retireSeeker } from '../seekers/profile';
import { pendingPurges } from './tables';

/** Hides the account and frees its phone and email at once. The purge removes the rest. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const now = context.clock.now();
  const withdrawn = await context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await retireSeeker(tx, userId);
    await leaveInstitution(tx, now, userId);
    await releaseClaims(tx, userId);
    await updateUser(tx, userId, {
      deletedAt: now.toISOString(),
      displayName: '',
      phone: null,
      email: null,
      passwordHash: null,
      avatarPath: null,
    });
    await tx.insert(pendingPurges).values({ userId }).onConflictDoNothing();
    return withdrawApplicationsOf(tx, now, userId);
  });
  await endUserSessions(context, userId);
  await closeChatsOfUser(context, userId);
  await announceApplications(context, withdrawn);
}
