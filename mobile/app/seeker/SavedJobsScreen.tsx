import type { ReactElement } from 'react';
import { JobList } from '@/components/jobs/JobList';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import { openTab } from '../navigation/navigationRef';

export function SavedJobsScreen(): ReactElement {
  const { t } = useTranslation();
  const jobs = usePagedQuery('GET /me/saved-jobs', {}, { persist: true });
  return (
    <Screen scroll={false} title={t('jobs.saved.title')}>
      <JobList
        query={jobs}
        empty={{
          icon: 'bookmark-outline',
          title: t('jobs.saved.empty'),
          message: t('jobs.saved.emptyHint'),
          action: { label: t('jobs.saved.browse'), onPress: () => openTab('Jobs') },
        }}
      />
    </Screen>
  );
}
