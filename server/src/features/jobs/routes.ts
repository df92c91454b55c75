import type { Context, Feature } from '../../platform/feature';
import { listManagedJobs, readJobTotals, readManagedJob } from './managed';
import { readPayStanding } from './payStanding';
import { changeJob, createJob, deleteJob } from './writing';

export function createJobsFeature(context: Context): Feature {
  const { db } = context;
  return {
    handlers: {
      'GET /jobs/pay': async ({ query }) => ({ standing: await readPayStanding(context, query) }),
      'POST /jobs': ({ viewer, body }) => createJob(context, viewer, body),
      'PATCH /jobs/:id': ({ viewer, params, body }) => changeJob(context, viewer, params.id, body),
      'DELETE /jobs/:id': ({ viewer, params }) => deleteJob(context, viewer, params.id),
      'GET /me/jobs': ({ viewer, query }) => listManagedJobs(db, viewer, query),
      'GET /me/jobs/totals': ({ viewer }) => readJobTotals(db, viewer),
      'GET /me/jobs/:id': ({ viewer, params }) => readManagedJob(db, viewer, params.id),
    },
  };
}
