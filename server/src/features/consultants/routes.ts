import type { Context, Feature } from '../../platform/feature';
import { listOwnRequests, listRequestQueue, readRequest } from './read';
import { changeRequest, createRequest } from './requests';

export function createConsultantsFeature(context: Context): Feature {
  return {
    handlers: {
      'POST /consultant-requests': ({ viewer, body }) => createRequest(context, viewer, body),
      'GET /consultant-requests': ({ viewer, query }) => listOwnRequests(context, viewer, query),
      'GET /consultant-requests/queue': ({ viewer, query }) =>
        listRequestQueue(context, viewer, query),
      'GET /consultant-requests/:id': ({ viewer, params }) =>
        readRequest(context, viewer, params.id),
      'PATCH /consultant-requests/:id': ({ viewer, params, body }) =>
        changeRequest(context, viewer, params.id, body),
    },
  };
}
