import type { Context, Feature } from '../../platform/feature';
import { block, listBlocks, unblock } from './blocks';
import { addExperience, removeExperience, replaceExperience } from './experiences';
import { readCandidateProfile, readOwnPortfolio, readSharedPortfolio } from './portfolios';
import { changeSeeker, saveOnboarding, setAvatar } from './profile';
import { searchSeekers } from './search';
import { renewShareLink, revokeShareLink } from './shareLinks';
import { addWork, changeCaption, orderWorks, removeWork } from './works';

export function createSeekersFeature(context: Context): Feature {
  const { db } = context;
  return {
    handlers: {
      'PUT /me/seeker': ({ viewer, body }) => saveOnboarding(context, viewer, body),
      'PATCH /me/seeker': ({ viewer, body }) => changeSeeker(context, viewer.userId, body),
      'POST /me/seeker/still-looking': ({ viewer }) => changeSeeker(context, viewer.userId),
      'GET /me/portfolio': ({ viewer }) => readOwnPortfolio(context, viewer),
      'PUT /me/avatar': ({ viewer, body }) => setAvatar(context, viewer.userId, body.mediaPath),
      'DELETE /me/avatar': ({ viewer }) => setAvatar(context, viewer.userId, null),

      'POST /me/works': ({ viewer, body }) => addWork(context, viewer, body),
      'PUT /me/works/order': async ({ viewer, body }) => ({
        items: await orderWorks(context, viewer, body.ids),
        nextCursor: null,
      }),
      'PATCH /me/works/:id': ({ viewer, params, body }) =>
        changeCaption(context, viewer, params.id, body.caption),
      'DELETE /me/works/:id': ({ viewer, params }) => removeWork(context, viewer.userId, params.id),

      'POST /me/experiences': ({ viewer, body }) => addExperience(context, viewer.userId, body),
      'PUT /me/experiences/:id': ({ viewer, params, body }) =>
        replaceExperience(context, viewer.userId, params.id, body),
      'DELETE /me/experiences/:id': ({ viewer, params }) =>
        removeExperience(context, viewer.userId, params.id),

      'POST /me/share-link': async ({ viewer }) => ({
        shareToken: await renewShareLink(db, viewer.userId),
      }),
      'DELETE /me/share-link': ({ viewer }) => revokeShareLink(db, viewer.userId),

      'GET /me/blocks': ({ viewer, query }) => listBlocks(db, viewer.userId, query),
      'POST /me/blocks': ({ viewer, body }) =>
        block(context, viewer.userId, { names: [body.nameOrCode] }),
      'PUT /me/blocks/:institutionId': ({ viewer, params }) =>
        block(context, viewer.userId, { institutionIds: [params.institutionId] }),
      'DELETE /me/blocks/:institutionId': ({ viewer, params }) =>
        unblock(context, viewer.userId, params.institutionId),

      'GET /seekers': ({ viewer, query }) => searchSeekers(context, viewer, query),
      'GET /seekers/:userId': ({ viewer, params, query }) =>
        readCandidateProfile(context, viewer, params.userId, query.requestId),
      'GET /shared/:token': ({ viewer, params }) =>
        readSharedPortfolio(context, viewer, params.token),
    },
  };
}
