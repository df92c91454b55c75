import type { RouteTable } from './routeTable';

export type AdminParams = {
  AdminInstitutions: undefined;
  AdminReports: undefined;
  AdminTickets: undefined;
  AdminLearning: undefined;
  AdminLearningForm: { itemId: string } | undefined;
  AdminUsers: undefined;
  AdminNewConsultant: undefined;
  AdminLog: undefined;
};

export const adminRoutes: RouteTable<AdminParams> = {
  AdminInstitutions: { path: 'admin/institutions' },
  AdminReports: { path: 'admin/reports' },
  AdminTickets: { path: 'admin/tickets' },
  AdminLearning: { path: 'admin/learning' },
  AdminLearningForm: { path: 'admin/learning-item' },
  AdminUsers: { path: 'admin/people' },
  AdminNewConsultant: { path: 'admin/new-consultant' },
  AdminLog: { path: 'admin/log' },
};
