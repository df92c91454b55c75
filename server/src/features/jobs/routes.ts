import type { Context, Feature } from '../../platform/feature';
import { readFeed } from './feed/feed';
import { createRanker } from './feed/ranking';
import { listManagedJobs, readJobTotals, readManagedJob } from './managed';
import { readPayStanding } from './payStanding';
import { createPublicJobPage } from './publicPage/page';
import { listInstitutionJobs, readJobDetail } from './reading';
import { forgetJob, listSavedJobs, saveJob } from './saved';
import { changeJob, createJob, deleteJob } from './writing';

export function createJobsFeature(context: Context): Feature {
  const { db } = context;
  const rank = createRanker(context);
  return {
    handlers: {
      'GET /jobs': ({ viewer, query }) => readFeed(context, rank, viewer, query),
      'GET /jobs/pay': async ({ query }) => ({ standing: await readPayStanding(context, query) }),
      'GET /jobs/:id': ({ viewer, params }) => readJobDetail(context, viewer, params.id),
      'POST /jobs': ({ viewer, body }) => createJob(context, viewer, body),
      'PATCH /jobs/:id': ({ viewer, params, body }) => changeJob(context, viewer, params.id, body),
      'DELETE /jobs/:id': ({ viewer, params }) => deleteJob(context, viewer, params.id),
      'GET /institutions/:id/jobs': ({ viewer, params, query }) =>
        listInstitutionJobs(context, viewer, params.id, query),
      'GET /me/jobs': ({ viewer, query }) => listManagedJobs(db, viewer, query),
      'GET /me/jobs/totals': ({ viewer }) => readJobTotals(db, viewer),
      'GET /me/jobs/:id': ({ viewer, params }) => readManagedJob(db, viewer, params.id),
      'GET /me/saved-jobs': ({ viewer, query }) => listSavedJobs(context, viewer, query),
      'PUT /me/saved-jobs/:jobId': ({ viewer, params }) => saveJob(context, viewer, params.jobId),
      'DELETE /me/saved-jobs/:jobId': ({ viewer, params }) =>
        forgetJob(context, viewer, params.jobId),
    },
    pages: createPublicJobPage(context),
  };
}
