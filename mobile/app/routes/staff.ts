import type { ReportTarget } from '@art-jobs/contract/vocabulary';
import type { RouteTable } from './routeTable';

export type StaffParams = {
  Verification: undefined;
  Colleagues: undefined;
  JoinInstitution: { token: string };
  LearningItem: { itemId: string };
  ConsultantRequests: { jobId?: string } | undefined;
  ConsultantRequest: { requestId: string };
  ConsultantWork: { requestId: string };
  Support: undefined;
  Report: { targetType: ReportTarget; targetId: string };
};

export const staffRoutes: RouteTable<StaffParams> = {
  Verification: { path: 'verification' },
  Colleagues: { path: 'colleagues' },
  JoinInstitution: { path: 'join/:token', audience: 'account' },
  LearningItem: { path: 'learn/:itemId' },
  ConsultantRequests: { path: 'consultant-requests' },
  ConsultantRequest: { path: 'consultant-requests/:requestId' },
  ConsultantWork: { path: 'consultant-console/:requestId' },
  Support: { path: 'support', audience: 'account' },
  Report: { path: 'report/:targetType/:targetId' },
};
