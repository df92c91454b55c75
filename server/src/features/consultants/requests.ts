import type { Parsed } from '@art-jobs/contract/api';
import type {
  ConsultantRequestChange,
  ConsultantRequestDetail,
} from '@art-jobs/contract/consultants/schemas';
import { isLiveRequest, liveRequestStates } from '@art-jobs/contract/consultants/states';
import { limits } from '@art-jobs/contract/limits';
import type { StaffAction } from '@art-jobs/contract/moderation/vocabulary';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { ApiError, found, invalid } from '../../platform/http/ApiError';
import type { MemberViewer, Viewer } from '../../platform/http/viewer';
import { lockInstitution } from '../institutions/standing';
import { jobs } from '../jobs/tables';
import { logStaffAction } from '../moderation/logStaffAction';
import { seekers } from '../seekers/tables';
import { seekerVisibleTo } from '../visibility/visibility';
import { onlookerInside } from './onlooker';
import { readRequest } from './read';
import { consultantRequests as requests, shortlistEntries } from './tables';

type Request = typeof requests.$inferSelect;

export async function createRequest(
  context: Context,
  viewer: MemberViewer,
  { jobId, note }: Parsed<'POST /consultant-requests', 'body'>,
): Promise<ConsultantRequestDetail> {
  const { institutionId } = viewer.membership;
  const createdAt = context.clock.now().toISOString();
  const [request] = await context.db.transaction(async (tx) => {
    await lockInstitution(tx, institutionId);
    const [job] = await tx
      .select({ state: jobs.state })
      .from(jobs)
      .where(
        and(eq(jobs.id, jobId), eq(jobs.institutionId, institutionId), isNull(jobs.deletedAt)),
      );
    if (found(job).state === 'closed') throw new ApiError('job_closed');
    const live = await tx.$count(
      requests,
      and(eq(requests.institutionId, institutionId), inArray(requests.state, liveRequestStates)),
    );
    const limit = limits.liveConsultantRequests;
    if (live >= limit) throw new ApiError('too_many_consultant_requests', { limit });
    return tx
      .insert(requests)
      .values({ jobId, institutionId, requestedBy: viewer.userId, note, state: 'open', createdAt })
      .returning({ id: requests.id });
  });
  return readRequest(context, viewer, found(request).id);
}

async function cancel(
  tx: Queryable,
  viewer: Viewer,
  request: Request,
  { state, shortlist }: ConsultantRequestChange,
): Promise<void> {
  if (viewer.membership?.institutionId !== request.institutionId) throw new ApiError('not_found');
  if (shortlist || (state && state !== 'cancelled')) throw new ApiError('forbidden');
  if (!state || state === request.state) return;
  if (!isLiveRequest(request.state)) throw new ApiError('request_finished');
  await tx.update(requests).set({ state }).where(eq(requests.id, request.id));
}

async function replaceShortlist(
  tx: Queryable,
  consultant: Viewer,
  requestId: string,
  seekerIds: string[],
): Promise<void> {
  const onlooker = await onlookerInside(tx, consultant, requestId);
  const seen = await tx
    .select({ userId: seekers.userId })
    .from(seekers)
    .where(and(inArray(seekers.userId, seekerIds), seekerVisibleTo(onlooker)));
  if (seen.length < seekerIds.length) throw invalid({ shortlist: { code: 'unknownRecord' } });
  await tx.delete(shortlistEntries).where(eq(shortlistEntries.requestId, requestId));
  if (seekerIds.length === 0) return;
  await tx
    .insert(shortlistEntries)
    .values(seekerIds.map((seekerId, position) => ({ requestId, seekerId, position })));
}

const actionOfState = {
  open: 'releaseRequest',
  inProgress: 'claimRequest',
  done: 'finishRequest',
} as const satisfies Record<string, StaffAction>;

/** Any work on an open request claims it. */
async function work(
  tx: Queryable,
  now: Date,
  consultant: Viewer,
  request: Request,
  { state: wanted, shortlist }: ConsultantRequestChange,
): Promise<void> {
  if (wanted === 'cancelled') throw new ApiError('forbidden');
  const isHers = request.consultantId === consultant.userId;
  if (request.state === 'inProgress' && !isHers) throw new ApiError('request_claimed');
  if (!isLiveRequest(request.state)) {
    const isRepeat = isHers && wanted === request.state && !shortlist;
    if (isRepeat) return;
    throw new ApiError('request_finished');
  }
  if (!wanted && !shortlist) return;

  const state = wanted ?? 'inProgress';
  if (shortlist) await replaceShortlist(tx, consultant, request.id, shortlist);
  await tx
    .update(requests)
    .set({ state, consultantId: state === 'open' ? null : consultant.userId })
    .where(eq(requests.id, request.id));
  if (state === request.state && !shortlist) return;
  const [job] = await tx.select({ title: jobs.title }).from(jobs).where(eq(jobs.id, request.jobId));
  await logStaffAction(tx, now, consultant, {
    action: state === request.state ? 'changeShortlist' : actionOfState[state],
    label: job?.title,
  });
}

export async function changeRequest(
  context: Context,
  viewer: Viewer,
  id: string,
  change: ConsultantRequestChange,
): Promise<ConsultantRequestDetail> {
  await context.db.transaction(async (tx) => {
    // The lock gives a claim one winner.
    const [row] = await tx.select().from(requests).where(eq(requests.id, id)).for('update');
    if (viewer.role === 'consultant')
      await work(tx, context.clock.now(), viewer, found(row), change);
    else await cancel(tx, viewer, found(row), change);
  });
  return readRequest(context, viewer, id);
}
