import type { Institution, Review } from '@art-jobs/contract/institutions/schemas';
import { foldText } from '@art-jobs/contract/typed';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { isUniqueViolation } from '../../platform/database/errors';
import type { Context } from '../../platform/feature';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import { relistJobs } from '../jobs/listings';
import { logStaffAction } from '../moderation/logStaffAction';
import { bindBlocks } from '../seekers/blockBinding';
import { credentialsOf, readInstitution, type Submission } from './read';
import { lockInstitution } from './standing';
import { heldCreditCodes, institutions, shownSubmissions, submissions } from './tables';

/**
 * A review that names no version is taken to be of the one its admin was last shown. If she was
 * shown none, it stands unless a correction has slipped in under the same pending state.
 */
async function requireVersionRead(
  tx: Queryable,
  admin: Viewer,
  submission: Submission,
  namedVersion?: number,
): Promise<void> {
  const [shown] = await tx
    .delete(shownSubmissions)
    .where(
      and(
        eq(shownSubmissions.adminId, admin.userId),
        eq(shownSubmissions.institutionId, submission.institutionId),
      ),
    )
    .returning();
  const version = namedVersion ?? shown?.version;
  const isOutdated =
    version === undefined ? submission.isCorrection : version !== submission.version;
  if (isOutdated) throw new ApiError('review_outdated');
}

async function approve(tx: Queryable, now: Date, submission: Submission): Promise<void> {
  const { institutionId: id, name, creditCode } = submission;
  await tx
    .update(institutions)
    .set({
      ...credentialsOf(submission),
      foldedName: foldText(name),
      verifyState: 'approved',
      reviewedAt: now.toISOString(),
    })
    .where(eq(institutions.id, id))
    .catch((error: unknown) => {
      const isTaken = isUniqueViolation(error, 'institutions_approved_code');
      throw isTaken ? new ApiError('credit_code_taken') : error;
    });
  await tx.insert(heldCreditCodes).values({ creditCode, institutionId: id }).onConflictDoNothing();
  await bindBlocks(tx, { id, name, creditCode }, now.toISOString());
  await relistJobs(tx, id);
}

export async function reviewInstitution(
  context: Context,
  admin: Viewer,
  id: string,
  review: Review,
): Promise<Institution> {
  const now = context.clock.now();
  const isApproval = review.verifyState === 'approved';
  const rejectReason = isApproval ? null : review.rejectReason;
  await context.db.transaction(async (tx) => {
    const institution = await lockInstitution(tx, id);
    const [row] = await tx.select().from(submissions).where(eq(submissions.institutionId, id));
    const submission = found(row);
    if (submission.state !== 'pending') throw new ApiError('already_reviewed');
    await requireVersionRead(tx, admin, submission, review.version);
    await tx
      .update(submissions)
      .set({ state: review.verifyState, rejectReason })
      .where(eq(submissions.institutionId, id));
    if (isApproval) {
      await approve(tx, now, submission);
    } else if (institution.verifyState !== 'approved') {
      await tx
        .update(institutions)
        .set({ verifyState: 'rejected', rejectReason, reviewedAt: now.toISOString() })
        .where(eq(institutions.id, id));
    }
    await logStaffAction(tx, now, admin, {
      action: isApproval ? 'approveInstitution' : 'rejectInstitution',
      label: submission.name,
    });
  });
  return readInstitution(context, admin, id);
}
