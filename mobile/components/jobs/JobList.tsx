import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement } from 'react';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { PagedQuery } from '@/lib/api/usePagedQuery';
import { JobLink } from './JobCard';

interface JobListProps {
  query: PagedQuery<JobCard>;
  empty: EmptyStateProps;
  header?: ReactElement | null;
}

export function JobList(props: JobListProps): ReactElement {
  return (
    <PagedList keyOf={(job) => job.id} renderItem={(job) => <JobLink job={job} />} {...props} />
  );
}
