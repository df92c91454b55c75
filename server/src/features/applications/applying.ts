import type { SentApplication } from '@art-jobs/contract/applications/schemas';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { ApiError, found } from '../../platform/http/ApiError';
import type { SeekerViewer } from '../../platform/http/viewer';
import { requireHiringJob } from '../jobs/summaries';
import { hasBlocked } from '../seekers/blocks';
import { announceApplications } from './moves';
import { readApplications, withJobCards } from './reading';
import { applications } from './tables';

export async function applyToJob(
  context: Context,
  viewer: SeekerViewer,
  jobId: string,
): Promise<SentApplication> {
  const { db, clock } = context;
  const seekerId = viewer.userId;
  const hers = and(eq(applications.seekerId, seekerId), eq(applications.jobId, jobId));
  // Checked first, so that a retry hears the same whatever has happened to the job since.
  if ((await db.$count(applications, hers)) > 0) throw new ApiError('already_applied');

  const created = await db.transaction(async (tx) => {
    const { institutionId, salaryMin, salaryMax } = await requireHiringJob(tx, jobId);
    if (institutionId === viewer.membership?.institutionId) {
      throw new ApiError('apply_own_institution');
    }
    if (await hasBlocked(tx, seekerId, institutionId))
      throw new ApiError('apply_blocked', { institutionId });

    const now = clock.now().toISOString();
    const times = { createdAt: now, updatedAt: now };
    return tx
      .insert(applications)
      .values({ jobId, institutionId, seekerId, state: 'sent', salaryMin, salaryMax, ...times })
      .onConflictDoNothing()
      .returning();
  });
  if (created.length === 0) throw new ApiError('already_applied');

  await announceApplications(context, created);
  const [sent] = await withJobCards(context, viewer, await readApplications(db, viewer, hers));
  return found(sent);
}
