import { useState, type ReactElement } from 'react';
import { SeekerFilters, type SeekerFilter } from '@/components/candidates/SeekerFilters';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import { useDebounced } from '@/lib/useDebounced';
import type { ScreenProps } from '../routes';

export function SeekerSearchScreen({ navigation }: ScreenProps<'SeekerSearch'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<SeekerFilter>({});
  const q = useDebounced(typed.trim());
  const results = usePagedQuery(
    'GET /seekers',
    { query: { q, ...filter } },
    { keepPrevious: true, persist: q === '' },
  );

  return (
    <Screen
      title={t('candidates.search')}
      scroll={false}
      toolbar={
        <>
          <SearchBar
            value={typed}
            onChangeText={setTyped}
            placeholder={t('candidates.searchPlaceholder')}
          />
          <SeekerFilters value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        query={results}
        keyOf={({ userId }) => userId}
        renderItem={(seeker) => (
          <SeekerCard
            seeker={seeker}
            onPress={() => navigation.navigate('CandidateProfile', { userId: seeker.userId })}
          />
        )}
        empty={{
          icon: 'search',
          title: t('candidates.noResults'),
          message: t('candidates.noResultsHint'),
        }}
      />
    </Screen>
  );
}
