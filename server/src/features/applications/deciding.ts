import type { Application, ApplicationDetail } from '@art-jobs/contract/applications/schemas';
import { matchScore } from '@art-jobs/contract/jobs/match';
import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { ApplicationState, PublicRole } from '@art-jobs/contract/vocabulary';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import { readJobCards } from '../jobs/cards';
import { readSeekerCards } from '../seekers/cards';
import { countApplicants } from './counts';
import { announceApplications, moveApplications } from './moves';
import { readApplications } from './reading';
import { applications } from './tables';

/** A stranger's, a hidden seeker's and a missing application all give the same answer. */
async function requireApplication(
  { db }: Context,
  viewer: Viewer,
  id: string,
): Promise<Application> {
  const [row] = await readApplications(db, viewer, eq(applications.id, id));
  return found(row, 'profile_unavailable');
}

function sideOf(viewer: Viewer, { seekerId }: Application): PublicRole {
  return viewer.userId === seekerId ? 'seeker' : 'employer';
}

/** The application as it stands afterwards, which a racing move may have decided instead. */
async function tryMove(
  context: Context,
  viewer: Viewer,
  application: Application,
  state: ApplicationState,
): Promise<Application> {
  const { id } = application;
  const move = { side: sideOf(viewer, application), state };
  const [row] = await moveApplications(
    context.db,
    context.clock.now(),
    eq(applications.id, id),
    move,
  );
  if (!row) return requireApplication(context, viewer, id);
  await announceApplications(context, [row]);
  return { ...application, state: row.state, updatedAt: row.updatedAt };
}

async function isHeadcountFilled({ db }: Context, viewer: Viewer, job: JobCard): Promise<boolean> {
  if (job.state !== 'open') return false;
  const counts = await countApplicants(db, viewer, [job.id]);
  return counts.get(job.id)!.hired >= job.headcount;
}

async function detailOf(
  context: Context,
  viewer: Viewer,
  application: Application,
): Promise<ApplicationDetail> {
  const [[card], seekers] = await Promise.all([
    readJobCards(context, viewer, [application.jobId]),
    readSeekerCards(context, viewer, [application.seekerId]),
  ]);
  const job = found(card, 'profile_unavailable');
  const seeker = found(seekers.get(application.seekerId), 'profile_unavailable');
  const isEmployer = sideOf(viewer, application) === 'employer';
  return {
    ...application,
    job,
    seeker,
    match: matchScore(seeker, job, context.clock.now()),
    headcountFilled: isEmployer && (await isHeadcountFilled(context, viewer, job)),
  };
}

export async function openApplication(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<ApplicationDetail> {
  const stored = await requireApplication(context, viewer, id);
  const isFirstLook = stored.state === 'sent' && sideOf(viewer, stored) === 'employer';
  const application = isFirstLook ? await tryMove(context, viewer, stored, 'viewed') : stored;
  return detailOf(context, viewer, application);
}

export async function changeApplication(
  context: Context,
  viewer: Viewer,
  id: string,
  state: ApplicationState,
): Promise<ApplicationDetail> {
  const stored = await requireApplication(context, viewer, id);
  if ((state === 'withdrawn') !== (sideOf(viewer, stored) === 'seeker')) {
    throw new ApiError('application_move_forbidden');
  }
  const application = await tryMove(context, viewer, stored, state);
  if (application.state !== state) throw new ApiError('application_moved_on');
  return detailOf(context, viewer, application);
}
