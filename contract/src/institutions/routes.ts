import { pageOf, pageQuery } from '../paging';
import type { Routes } from '../route';
import {
  colleague,
  colleagueInvite,
  institution,
  institutionSearch,
  institutionUnderReview,
  inviteLookup,
  issuedInvite,
  joinRequest,
  review,
  reviewQueueQuery,
  verificationRequest,
} from './schemas';
import { institutionSummary } from './summary';

export const institutionsRoutes = {
  'POST /institutions': {
    summary: 'Submit an institution for verification, or as its owner resubmit or change it',
    access: 'user',
    body: verificationRequest,
    result: institution,
    creates: true,
  },
  'GET /institutions': {
    summary: 'Approved institutions, by part of the name or the whole credit code',
    access: 'user',
    query: institutionSearch,
    result: pageOf(institutionSummary),
  },
  'GET /me/institution': { summary: 'The own institution', access: 'member', result: institution },
  'GET /me/institution/members': {
    summary: 'Colleagues, longest-standing first',
    access: 'member',
    query: pageQuery,
    result: pageOf(colleague),
  },
  'DELETE /me/institution/members/:userId': {
    summary: 'Leave, or as the owner remove a colleague',
    access: 'member',
  },
  'POST /me/institution/invites': {
    summary: 'Make a single-use invite',
    access: 'owner',
    result: issuedInvite,
    creates: true,
  },
  'GET /me/institution/invites': {
    summary: 'Unused invites',
    access: 'owner',
    query: pageQuery,
    result: pageOf(colleagueInvite),
  },
  'DELETE /me/institution/invites/:id': { summary: 'Revoke an invite', access: 'owner' },
  'POST /invites/preview': {
    summary: 'The institution that an invite is for',
    access: 'user',
    body: inviteLookup,
    result: institutionSummary,
  },
  'POST /invites/accept': {
    summary: 'Join an institution, as an employer',
    access: 'user',
    body: joinRequest,
    result: institution,
  },
  'GET /admin/institutions': {
    summary: 'The verification queue, oldest first, or past decisions, newest first',
    access: 'admin',
    query: reviewQueueQuery,
    result: pageOf(institutionUnderReview),
  },
  'GET /admin/institutions/:id': {
    summary: 'One institution and its latest submission',
    access: 'admin',
    result: institutionUnderReview,
  },
  'POST /admin/institutions/:id/review': {
    summary: 'Approve or reject the pending submission',
    access: 'admin',
    body: review,
    result: institution,
  },
} as const satisfies Routes;
