import type { ReactElement } from 'react';
import { JobEditor } from '@/components/jobs/JobEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { openTab } from '../navigation/navigationRef';
import type { ScreenProps } from '../routes';

export function JobFormScreen({ route, navigation }: ScreenProps<'JobForm'>): ReactElement {
  const { t } = useTranslation();
  const { membership } = useMe();
  const { jobId, copyOf } = route.params ?? {};
  const id = jobId ?? copyOf ?? '';
  const job = useApiQuery(
    'GET /me/jobs/:id',
    { params: { id } },
    { enabled: id !== '', persist: true },
  );
  // The fields are filled once, so they wait for the server's word rather than a cached copy.
  const source = job.isFetchedAfterMount ? job.data : undefined;
  const title = t(jobId ? 'jobs.form.edit' : 'jobs.form.create');

  if (membership && (source || id === '')) {
    return (
      <JobEditor
        title={title}
        institution={membership.institution}
        source={source}
        isCopy={!jobId && id !== ''}
        onSaved={() => (jobId && navigation.canGoBack() ? navigation.goBack() : openTab('MyJobs'))}
      />
    );
  }
  return (
    <Screen title={title}>
      {membership ? (
        <QueryState query={{ ...job, data: source }}>{() => null}</QueryState>
      ) : (
        <EmptyState icon="business-outline" title={t('jobs.gate.employersOnly')} />
      )}
    </Screen>
  );
}
