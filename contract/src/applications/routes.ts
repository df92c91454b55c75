import { pageOf } from '../paging';
import type { Routes } from '../route';
import {
  applicant,
  applicationChange,
  applicationDetail,
  applicationsQuery,
  sentApplication,
} from './schemas';

export const applicationsRoutes = {
  'POST /jobs/:id/applications': {
    summary: 'Apply, once per job',
    access: 'seeker',
    result: sentApplication,
    creates: true,
  },
  'GET /jobs/:id/applications': {
    summary: "A job's applicants, newest first; listing marks none as viewed",
    access: 'member',
    query: applicationsQuery,
    result: pageOf(applicant),
  },
  'GET /me/applications': {
    summary: 'The own applications, newest first',
    access: 'seeker',
    query: applicationsQuery,
    result: pageOf(sentApplication),
  },
  'GET /applications/:id': {
    summary: 'One application; the employer opening it moves it from sent to viewed',
    access: 'user',
    result: applicationDetail,
  },
  'PATCH /applications/:id': {
    summary: 'Withdraw, or as the employer move it forward; repeating a move changes nothing',
    access: 'user',
    body: applicationChange,
    result: applicationDetail,
  },
} as const satisfies Routes;
