import type { Context, Feature } from '../../platform/feature';
import { applyToJob } from './applying';
import { changeApplication, openApplication } from './deciding';
import { listApplicants, listSentApplications } from './reading';

export function createApplicationsFeature(context: Context): Feature {
  return {
    handlers: {
      'POST /jobs/:id/applications': ({ viewer, params }) => applyToJob(context, viewer, params.id),
      'GET /jobs/:id/applications': ({ viewer, params, query }) =>
        listApplicants(context, viewer, params.id, query),
      'GET /me/applications': ({ viewer, query }) => listSentApplications(context, viewer, query),
      'GET /applications/:id': ({ viewer, params }) => openApplication(context, viewer, params.id),
      'PATCH /applications/:id': ({ viewer, params, body }) =>
        changeApplication(context, viewer, params.id, body.state),
    },
  };
}
