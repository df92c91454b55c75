import type { Candidate } from '@art-jobs/contract/candidates/schemas';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ScorePill } from '@/components/ui/Score';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import type { SeekerFilter } from './SeekerFilters';

interface CandidateListProps {
  filter: SeekerFilter;
  onClearFilter: () => void;
}

export function CandidateList({ filter, onClearFilter }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const list = usePagedQuery('GET /candidates/today', {});
  // The whole day's list is one page, so filtering it here is instant.
  const fits = ({ discipline, city }: Candidate): boolean =>
    (filter.discipline ?? discipline) === discipline && (filter.city ?? city) === city;

  function whyEmpty(): EmptyStateProps {
    if (list.firstPage?.hasOpenJobs === false) {
      return {
        icon: 'briefcase-outline',
        title: t('candidates.noJobs'),
        message: t('candidates.noJobsHint'),
        action: { label: t('candidates.postJob'), onPress: () => navigate('JobForm') },
      };
    }
    if (list.items?.length) {
      return {
        icon: 'options-outline',
        title: t('candidates.noneFiltered'),
        action: { label: t('candidates.clearFilters'), onPress: onClearFilter },
      };
    }
    return {
      icon: 'people-outline',
      title: t('candidates.none'),
      message: t('candidates.noneHint'),
      action: { label: t('candidates.search'), onPress: () => navigate('SeekerSearch') },
    };
  }

  return (
    <PagedList
      query={{ ...list, items: list.items?.filter(fits) }}
      keyOf={({ userId }) => userId}
      empty={whyEmpty()}
      renderItem={({ match, job, ...seeker }) => (
        <SeekerCard
          seeker={seeker}
          badge={<ScorePill score={match.score} />}
          onPress={() => navigate('CandidateProfile', { userId: seeker.userId, jobId: job.id })}
        >
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t('candidates.matchFor', { title: job.title })}
          </Text>
        </SeekerCard>
      )}
    />
  );
}
