import type { SeekerCard } from '@art-jobs/contract/seekers/profile';
import { useState, type ReactElement } from 'react';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedQuery, type PagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import { useDebounced } from '@/lib/useDebounced';
import { SeekerFilters, type SeekerFilter } from './SeekerFilters';

interface SeekerSearch {
  controls: ReactElement;
  /** Props for a `PagedList`. */
  list: {
    query: PagedQuery<SeekerCard>;
    keyOf: (seeker: SeekerCard) => string;
    empty: EmptyStateProps;
  };
}

/** With a `requestId`, a consultant finds what that request's institution would. */
export function useSeekerSearch(requestId?: string, initial: SeekerFilter = {}): SeekerSearch {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState(initial);
  const q = useDebounced(typed.trim());
  const query = usePagedQuery(
    'GET /seekers',
    { query: { q, requestId, ...filter } },
    { keepPrevious: true },
  );

  return {
    controls: (
      <>
        <SearchBar
          value={typed}
          onChangeText={setTyped}
          placeholder={t('candidates.searchPlaceholder')}
        />
        <SeekerFilters value={filter} onChange={setFilter} />
      </>
    ),
    list: {
      query,
      keyOf: ({ userId }) => userId,
      empty: {
        icon: 'search',
        title: t('candidates.noResults'),
        message: t('candidates.noResultsHint'),
      },
    },
  };
}
