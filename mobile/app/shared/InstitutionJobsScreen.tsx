import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InstitutionCard } from '@/components/jobs/InstitutionCard';
import { JobList } from '@/components/jobs/JobList';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function InstitutionJobsScreen({ route }: ScreenProps<'InstitutionJobs'>): ReactElement {
  const { t } = useTranslation();
  const params = { id: route.params.institutionId };
  const jobs = usePagedQuery('GET /institutions/:id/jobs', { params }, { persist: true });
  const first = jobs.items?.[0];
  return (
    <Screen scroll={false} title={t('jobs.institution.title')}>
      <JobList
        query={jobs}
        header={
          first && (
            <View className="mb-4">
              <InstitutionCard job={first} />
            </View>
          )
        }
        empty={{ icon: 'briefcase-outline', title: t('jobs.institution.empty') }}
      />
    </Screen>
  );
}
