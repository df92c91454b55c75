import { pageOf, pageQuery } from '../paging';
import type { Routes } from '../route';
import {
  consultantQueueQuery,
  consultantRequest,
  consultantRequestChange,
  consultantRequestDetail,
  newConsultantRequest,
} from './schemas';

export const consultantsRoutes = {
  'POST /consultant-requests': {
    summary: 'Ask a consultant to pick candidates for a job',
    access: 'verified',
    body: newConsultantRequest,
    result: consultantRequestDetail,
    creates: true,
  },
  'GET /consultant-requests': {
    summary: "The own institution's requests, newest first",
    access: 'member',
    query: pageQuery,
    result: pageOf(consultantRequest),
  },
  'GET /consultant-requests/queue': {
    summary: 'Open requests, or in any other state those that the caller claimed',
    access: 'consultant',
    query: consultantQueueQuery,
    result: pageOf(consultantRequest),
  },
  'GET /consultant-requests/:id': {
    summary: 'A request, for its institution and its consultant',
    access: 'user',
    result: consultantRequestDetail,
  },
  'PATCH /consultant-requests/:id': {
    summary: 'A member cancels; a consultant claims, releases, shortlists or finishes',
    access: 'user',
    body: consultantRequestChange,
    result: consultantRequestDetail,
  },
} as const satisfies Routes;
