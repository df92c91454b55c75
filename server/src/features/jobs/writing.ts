import type { JobChange, ManagedJob, NewJob } from '@art-jobs/contract/jobs/schemas';
import { jobForm } from '@art-jobs/contract/jobs/schemas';
import { canMoveJob } from '@art-jobs/contract/jobs/states';
import { limits } from '@art-jobs/contract/limits';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found, parseInput } from '../../platform/http/ApiError';
import type { MemberViewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { lockInstitution, type InstitutionRow } from '../institutions/standing';
import { members } from '../institutions/tables';
import { relistJobs } from './listings';
import { isManagedBy, requireManagedJob, toManagedJob } from './managed';
import { jobs, type JobRow } from './tables';

interface Turn {
  tx: Queryable;
  institution: InstitutionRow;
  now: string;
}

/**
 * An institution's writes take turns on its row, and read its standing afresh. So neither a
 * suspension, a departure nor a colleague's publication can slip between a check and the write.
 */
function inTurn<Result>(
  { db, clock }: Platform,
  { userId, membership: { institutionId } }: MemberViewer,
  work: (turn: Turn) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const institution = await lockInstitution(tx, institutionId);
    const seat = and(eq(members.userId, userId), eq(members.institutionId, institutionId));
    if ((await tx.$count(members, seat)) === 0) throw new ApiError('institution_required');
    return work({ tx, institution, now: clock.now().toISOString() });
  });
}

function requireVerified({ verifyState, suspendedAt }: InstitutionRow): void {
  if (suspendedAt) throw new ApiError('institution_suspended');
  if (verifyState !== 'approved') throw new ApiError('not_verified');
}

async function requireRoomToOpen({ tx, institution }: Turn): Promise<void> {
  const limit = limits.openJobsPerInstitution;
  const open = and(eq(jobs.institutionId, institution.id), eq(jobs.state, 'open'));
  if ((await tx.$count(jobs, open)) >= limit) throw new ApiError('too_many_open_jobs', { limit });
}

async function insertJob(turn: Turn, postedBy: string, input: NewJob): Promise<JobRow> {
  const { tx, institution, now } = turn;
  const isOpen = input.state === 'open';
  if (isOpen) {
    requireVerified(institution);
    await requireRoomToOpen(turn);
  }
  const [row] = await tx
    .insert(jobs)
    .values({
      ...input,
      institutionId: institution.id,
      postedBy,
      createdAt: now,
      updatedAt: now,
      publishedAt: isOpen ? now : null,
    })
    .returning();
  const job = found(row);
  if (isOpen) await relistJobs(tx, institution.id, job.id);
  return job;
}

async function updateJob(turn: Turn, job: JobRow, change: JobChange): Promise<JobRow> {
  const { tx, institution, now } = turn;
  const { state = job.state, ...edits } = change;
  const form = parseInput(jobForm, { ...job, ...edits });
  // Closing stays possible whatever has become of the institution.
  const isRewording = job.state !== 'draft' && Object.keys(edits).length > 0;
  if (state === 'open' || isRewording) requireVerified(institution);
  if (!canMoveJob(job.state, state)) throw new ApiError('job_state_move');
  if (state === 'open' && job.state !== 'open') {
    if (job.takenDownAt) throw new ApiError('job_taken_down');
    await requireRoomToOpen(turn);
  }
  const publishedAt = job.publishedAt ?? (state === 'open' ? now : null);
  const [row] = await tx
    .update(jobs)
    .set({ ...form, state, publishedAt, updatedAt: now })
    .where(eq(jobs.id, job.id))
    .returning();
  if (state === 'open' || job.state === 'open') await relistJobs(tx, institution.id, job.id);
  return found(row);
}

export async function createJob(
  platform: Platform,
  viewer: MemberViewer,
  input: NewJob,
): Promise<ManagedJob> {
  const row = await inTurn(platform, viewer, async (turn) => {
    const { clientId, state, ...form } = input;
    const [earlier] = clientId
      ? await turn.tx
          .select()
          .from(jobs)
          .where(and(eq(jobs.clientId, clientId), isManagedBy(viewer)))
      : [];
    if (!earlier) return insertJob(turn, viewer.userId, input);
    // A late retry must not reopen or unpublish what has moved on since.
    return updateJob(turn, earlier, earlier.state === 'draft' ? { ...form, state } : form);
  });
  return toManagedJob(platform.db, viewer, row);
}

export async function changeJob(
  platform: Platform,
  viewer: MemberViewer,
  jobId: string,
  change: JobChange,
): Promise<ManagedJob> {
  const row = await inTurn(platform, viewer, async (turn) =>
    updateJob(turn, await requireManagedJob(turn.tx, viewer, jobId), change),
  );
  return toManagedJob(platform.db, viewer, row);
}

/** The row stays, since applications, chats and old links point to it. */
export function deleteJob(platform: Platform, viewer: MemberViewer, jobId: string): Promise<void> {
  return inTurn(platform, viewer, async ({ tx, institution, now }) => {
    const { state } = await requireManagedJob(tx, viewer, jobId);
    await tx
      .update(jobs)
      .set({
        state: state === 'open' ? 'closed' : state,
        clientId: null,
        deletedAt: now,
        updatedAt: now,
      })
      .where(eq(jobs.id, jobId));
    if (state === 'open') await relistJobs(tx, institution.id, jobId);
  });
}
