import { pageOf, pageQuery } from '../paging';
import type { Routes } from '../route';
import {
  managedUser,
  newConsultant,
  newReport,
  passwordLink,
  report,
  reportDecision,
  reportQueueQuery,
  staffLogEntry,
  suspension,
  userQuery,
  waitingCounts,
} from './schemas';

export const moderationRoutes = {
  'POST /reports': {
    summary: "Report a job, a seeker's profile or a conversation",
    access: 'user',
    body: newReport,
    result: report.pick({ id: true }),
    creates: true,
  },
  'GET /admin/reports': {
    summary: 'Open reports, oldest first, or others, newest first',
    access: 'admin',
    query: reportQueueQuery,
    result: pageOf(report),
  },
  'POST /admin/reports/:id/resolve': {
    summary: 'Dismiss a report, or act on it',
    access: 'admin',
    body: reportDecision,
    result: report,
  },
  'GET /admin/users': {
    summary: 'Consultants, suspended users, or the one user with an email or phone number',
    access: 'admin',
    query: userQuery,
    result: pageOf(managedUser),
  },
  'PUT /admin/users/:id/suspension': {
    summary: 'Suspend or restore a user',
    access: 'admin',
    body: suspension,
    result: managedUser,
  },
  'PUT /admin/institutions/:id/suspension': {
    summary: 'Suspend or restore an institution',
    access: 'admin',
    body: suspension,
  },
  'POST /admin/users/:id/reset-link': {
    summary: 'Issue a one-time password-reset link',
    access: 'admin',
    result: passwordLink,
    creates: true,
  },
  'POST /admin/consultants': {
    summary: "Create a consultant's account, with a link that sets its password",
    access: 'admin',
    body: newConsultant,
    result: passwordLink,
    creates: true,
  },
  'GET /admin/log': {
    summary: 'Staff actions, newest first',
    access: 'admin',
    query: pageQuery,
    result: pageOf(staffLogEntry),
  },
  'GET /admin/waiting': {
    summary: 'How much waits in each queue, counted up to 100',
    access: 'admin',
    result: waitingCounts,
  },
} as const satisfies Routes;
