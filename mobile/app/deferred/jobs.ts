export { ApplicationDetailScreen as ApplicationDetail } from '../employer/ApplicationDetailScreen';
export { JobApplicationsScreen as JobApplications } from '../employer/JobApplicationsScreen';
export { JobFormScreen as JobForm } from '../employer/JobFormScreen';
export { MyJobsScreen as MyJobs } from '../employer/MyJobsScreen';
export { ApplicationsScreen as Applications } from '../seeker/ApplicationsScreen';
export { SavedJobsScreen as SavedJobs } from '../seeker/SavedJobsScreen';
export { InstitutionJobsScreen as InstitutionJobs } from '../shared/InstitutionJobsScreen';
export { JobDetailScreen as JobDetail } from '../shared/JobDetailScreen';
