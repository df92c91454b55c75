import type { Context, Feature } from '../../platform/feature';
import { listColleagues, removeColleague } from './colleagues';
import { acceptInvite, issueInvite, listInvites, previewInvite, revokeInvite } from './invites';
import { readInstitution } from './read';
import { reviewInstitution } from './review';
import { listForReview, showForReview } from './reviewQueue';
import { searchInstitutions } from './search';
import { submitInstitution } from './submit';

export function createInstitutionsFeature(context: Context): Feature {
  return {
    handlers: {
      'POST /institutions': ({ viewer, body }) => submitInstitution(context, viewer, body),
      'GET /institutions': ({ query }) => searchInstitutions(context, query),
      'GET /me/institution': ({ viewer }) =>
        readInstitution(context, viewer, viewer.membership.institutionId),
      'GET /me/institution/members': ({ viewer, query }) => listColleagues(context, viewer, query),
      'DELETE /me/institution/members/:userId': ({ viewer, params }) =>
        removeColleague(context, viewer, params.userId),
      'POST /me/institution/invites': ({ viewer }) => issueInvite(context, viewer),
      'GET /me/institution/invites': ({ viewer, query }) => listInvites(context, viewer, query),
      'DELETE /me/institution/invites/:id': ({ viewer, params }) =>
        revokeInvite(context, viewer, params.id),
      'POST /invites/preview': ({ body }) =>
        previewInvite(context.db, context.clock.now(), body.token),
      'POST /invites/accept': ({ viewer, body }) => acceptInvite(context, viewer, body),
      'GET /admin/institutions': ({ viewer, query }) => listForReview(context, viewer, query),
      'GET /admin/institutions/:id': ({ viewer, params }) =>
        showForReview(context, viewer, params.id),
      'POST /admin/institutions/:id/review': ({ viewer, params, body }) =>
        reviewInstitution(context, viewer, params.id, body),
    },
  };
}
