import type { ReactElement } from 'react';
import { ManagedJobCard } from '@/components/jobs/ManagedJobCard';
import { PublishGateNotice } from '@/components/jobs/PublishGateNotice';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { showJobState, useShownJobState } from '@/lib/features/jobs/shownJobState';
import { useTranslation } from '@/lib/i18n';
import { useAppNavigation } from '../navigation/navigationRef';

const tabs = ['open', 'draft', 'closed'] as const;

export function MyJobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const state = useShownJobState();
  const jobs = usePagedQuery('GET /me/jobs', { query: { state } }, { persist: true });
  const totals = useApiQuery('GET /me/jobs/totals', {}, { persist: true });
  const create = { label: t('jobs.form.create'), onPress: () => navigate('JobForm') };
  const options = tabs.map((value) => ({
    value,
    label: [t(`jobs.mine.state.${value}`), totals.data?.[value]].filter(Boolean).join(' '),
  }));
  return (
    <Screen
      scroll={false}
      title={t('jobs.mine.title')}
      actions={<Button size="small" icon="add" className="mr-2" {...create} />}
      toolbar={<SegmentedTabs options={options} value={state} onChange={showJobState} />}
    >
      <PagedList
        key={state}
        query={{ ...jobs, refresh: () => Promise.all([jobs.refresh(), totals.refetch()]) }}
        keyOf={(job) => job.id}
        renderItem={(job) => <ManagedJobCard job={job} />}
        header={<PublishGateNotice className="mb-2" />}
        empty={{
          icon: 'briefcase-outline',
          title: t(`jobs.mine.empty.${state}`),
          ...(state === 'open' && {
            message: t('jobs.mine.emptyHint'),
            action: { ...create, label: t('jobs.mine.start') },
          }),
        }}
      />
    </Screen>
  );
}
