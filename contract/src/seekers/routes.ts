import { z } from 'zod';
import { city, discipline, id, searchQuery } from '../fields';
import { pageOf, pageQuery } from '../paging';
import type { Routes } from '../route';
import {
  avatarInput,
  experienceInput,
  namedBlockInput,
  newWork,
  onboarding,
  seekerChange,
  workChange,
  workOrder,
} from './inputs';
import {
  block,
  candidateProfile,
  experience,
  ownPortfolio,
  sharedPortfolio,
  shareLink,
  workItem,
} from './portfolio';
import { seekerCard, seekerProfile } from './profile';

const requestId = id.optional().meta({ description: 'For a consultant: the request at hand' });

const seekerSearch = pageQuery.extend({
  q: searchQuery.optional(),
  discipline: discipline.optional(),
  city: city.optional(),
  requestId,
});
export type SeekerSearch = z.output<typeof seekerSearch>;

export const seekersRoutes = {
  'PUT /me/seeker': {
    summary: 'Onboarding: saves the profile, its visibility and its first blocks together',
    access: 'user',
    body: onboarding,
    result: seekerProfile,
  },
  'PATCH /me/seeker': {
    summary: 'Change part of the seeker profile',
    access: 'seeker',
    body: seekerChange,
    result: seekerProfile,
  },
  'POST /me/seeker/still-looking': {
    summary: 'Stay in the daily candidate lists for another 30 days',
    access: 'seeker',
    result: seekerProfile,
  },
  'GET /me/portfolio': { summary: 'The own portfolio', access: 'seeker', result: ownPortfolio },
  'PUT /me/avatar': { summary: 'Set the photo', access: 'seeker', body: avatarInput },
  'DELETE /me/avatar': { summary: 'Remove the photo', access: 'seeker' },
  'POST /me/works': {
    summary: 'Add an upload to the end of the gallery; a repeat returns the same work',
    access: 'seeker',
    body: newWork,
    result: workItem,
    creates: true,
  },
  'PUT /me/works/order': {
    summary: 'Reorder the gallery; works left out follow in their old order',
    access: 'seeker',
    body: workOrder,
    result: pageOf(workItem),
  },
  'PATCH /me/works/:id': {
    summary: 'Change a caption',
    access: 'seeker',
    body: workChange,
    result: workItem,
  },
  'DELETE /me/works/:id': { summary: 'Remove a work and its files', access: 'seeker' },
  'POST /me/experiences': {
    summary: 'Add an education or work entry',
    access: 'seeker',
    body: experienceInput,
    result: experience,
    creates: true,
  },
  'PUT /me/experiences/:id': {
    summary: 'Replace an education or work entry',
    access: 'seeker',
    body: experienceInput,
    result: experience,
  },
  'DELETE /me/experiences/:id': { summary: 'Remove an education or work entry', access: 'seeker' },
  'POST /me/share-link': {
    summary: 'Make a link that anyone can open; it replaces the last one',
    access: 'seeker',
    result: shareLink,
    creates: true,
  },
  'DELETE /me/share-link': { summary: 'Revoke the link that anyone can open', access: 'seeker' },
  'GET /me/blocks': {
    summary: 'Blocked employers, newest first',
    access: 'seeker',
    query: pageQuery,
    result: pageOf(block),
  },
  'POST /me/blocks': {
    summary: 'Block an employer by name or credit code, whether or not it has joined',
    access: 'seeker',
    body: namedBlockInput,
  },
  'PUT /me/blocks/:institutionId': { summary: 'Block an institution', access: 'seeker' },
  'DELETE /me/blocks/:institutionId': {
    summary: 'Lift a block, by the id that the list gives',
    access: 'seeker',
  },
  'GET /seekers': {
    summary: 'Search seekers, last updated first; for verified employers and consultants',
    access: 'user',
    query: seekerSearch,
    result: pageOf(seekerCard),
  },
  'GET /seekers/:userId': {
    summary: 'A portfolio, if the caller may see her',
    access: 'user',
    query: z.object({ requestId }),
    result: candidateProfile,
  },
  'GET /shared/:token': {
    summary: 'A portfolio, through the link that anyone can open',
    access: 'optional',
    result: sharedPortfolio,
  },
  'DELETE /me': { summary: 'Delete the account', access: 'user' },
} as const satisfies Routes;
