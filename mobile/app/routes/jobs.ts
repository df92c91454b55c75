import type { RouteTable } from './routeTable';

export type JobParams = {
  JobDetail: { jobId: string };
  SavedJobs: undefined;
  InstitutionJobs: { institutionId: string };
  JobForm: { jobId?: string; copyOf?: string } | undefined;
  JobApplications: { jobId: string };
  ApplicationDetail: { applicationId: string };
};

export const jobRoutes: RouteTable<JobParams> = {
  JobDetail: { path: 'jobs/:jobId' },
  SavedJobs: { path: 'saved-jobs' },
  InstitutionJobs: { path: 'institutions/:institutionId/jobs' },
  JobForm: { path: 'job-form' },
  JobApplications: { path: 'jobs/:jobId/applications' },
  ApplicationDetail: { path: 'applications/:applicationId' },
};
