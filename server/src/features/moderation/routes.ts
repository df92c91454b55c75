import { limits } from '@art-jobs/contract/limits';
import type { Context, Feature } from '../../platform/feature';
import { createThrottle } from '../../platform/http/throttle';
import { fileReport } from './filing';
import { countWaiting, listStaffLog } from './overview';
import { listReports, resolveReport } from './reports';
import { commitThenFollowUp, setInstitutionSuspended, setUserSuspended } from './suspension';
import { appointConsultant, issueResetLink, listUsers, readManagedUser } from './users';

export function createModerationFeature(context: Context): Feature {
  const newReports = createThrottle(context, 'reports', limits.reportsPerUser, 'too_many_reports');
  return {
    handlers: {
      'POST /reports': async ({ viewer, body }) => {
        await newReports.take(viewer.userId);
        return fileReport(context, viewer, body);
      },
      'GET /admin/reports': ({ query }) => listReports(context, query),
      'POST /admin/reports/:id/resolve': ({ viewer, params, body }) =>
        resolveReport(context, viewer, params.id, body.action),
      'GET /admin/users': ({ query }) => listUsers(context, query),
      'PUT /admin/users/:id/suspension': async ({ viewer, params, body }) => {
        await commitThenFollowUp(context, (tx, now) =>
          setUserSuspended(tx, now, viewer, params.id, body.suspended),
        );
        return readManagedUser(context.db, params.id);
      },
      'PUT /admin/institutions/:id/suspension': ({ viewer, params, body }) =>
        commitThenFollowUp(context, (tx, now) =>
          setInstitutionSuspended(tx, now, viewer, params.id, body.suspended),
        ),
      'POST /admin/users/:id/reset-link': ({ viewer, params }) =>
        issueResetLink(context, viewer, params.id),
      'POST /admin/consultants': ({ viewer, body }) => appointConsultant(context, viewer, body),
      'GET /admin/log': ({ query }) => listStaffLog(context, query),
      'GET /admin/waiting': () => countWaiting(context),
    },
  };
}
