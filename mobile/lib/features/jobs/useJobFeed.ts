import type { JobCard, JobFilters } from '@art-jobs/contract/jobs/schemas';
import type { JobTab } from '@art-jobs/contract/jobs/states';
import { useState } from 'react';
import { usePagedQuery, type PagedQuery } from '@/lib/api/usePagedQuery';
import { useDebounced } from '@/lib/useDebounced';
import { useDraft } from '@/stores/drafts';
import { useMe } from '@/stores/session';

export type FeedFilters = Omit<JobFilters, 'q'>;

const noFilters: FeedFilters = {};

interface JobFeed {
  jobs: PagedQuery<JobCard>;
  /** Changes whenever the list is another one, which starts from its top. */
  listKey: string;
  tab: JobTab;
  setTab: (tab: JobTab) => void;
  search: string;
  setSearch: (text: string) => void;
  filters: FeedFilters;
  setFilters: (filters: FeedFilters) => void;
  /** A search or a filter leaves jobs out. */
  isNarrowed: boolean;
  reset: () => void;
}

export function countFilters(filters: FeedFilters): number {
  return Object.values(filters).filter((value) => value !== undefined).length;
}

export function useJobFeed(): JobFeed {
  const [tab, setTab] = useState<JobTab>('recommended');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useDraft('jobFilters', noFilters);
  const settledSearch = useDebounced(search.trim());
  const q = (search && settledSearch) || undefined;
  const query = { tab, q, ...filters };
  const jobs = usePagedQuery('GET /jobs', { query }, { persist: !q, keepPrevious: Boolean(q) });

  // The server scores by her expectations, so new ones make a new list.
  const { discipline, city, salaryMin, salaryMax } = useMe().seeker ?? {};
  const expectations = [discipline, city, salaryMin, salaryMax].join();

  return {
    jobs,
    listKey: JSON.stringify([query, expectations]),
    tab,
    setTab,
    search,
    setSearch,
    filters,
    setFilters,
    isNarrowed: q !== undefined || countFilters(filters) > 0,
    reset() {
      setSearch('');
      setFilters(undefined);
    },
  };
}
