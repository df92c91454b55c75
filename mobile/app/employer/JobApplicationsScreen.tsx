import type { ApplicationState } from '@art-jobs/contract/vocabulary';
import { useState, type ReactElement } from 'react';
import { ApplicantCard } from '@/components/applications/ApplicantCard';
import { ApplicationList } from '@/components/applications/ApplicationList';
import { StateFilter } from '@/components/applications/StateFilter';
import { Screen } from '@/components/ui/Screen';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { findListed, usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function JobApplicationsScreen({
  route,
  navigation,
}: ScreenProps<'JobApplications'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const params = { id: jobId };
  const [state, setState] = useState<ApplicationState>();
  const applicants = usePagedQuery('GET /jobs/:id/applications', { params, query: { state } });
  const { data: job, refetch: refetchJob } = useApiQuery(
    'GET /me/jobs/:id',
    { params },
    { placeholderData: () => findListed('GET /me/jobs', ({ id }) => id === jobId) },
  );
  const hired =
    job && t('jobs.mine.hired', { hired: job.applicants.hired, headcount: job.headcount });
  return (
    <Screen
      scroll={false}
      title={job?.title ?? t('applications.applicants.title')}
      subtitle={hired}
      toolbar={
        <StateFilter side="employer" value={state} onChange={setState} counts={job?.applicants} />
      }
    >
      <ApplicationList
        query={{ ...applicants, refresh: () => Promise.all([applicants.refresh(), refetchJob()]) }}
        state={state}
        onShowAll={() => setState(undefined)}
        renderItem={(application) => <ApplicantCard application={application} />}
        empty={{
          icon: 'people-outline',
          title: t('applications.applicants.empty'),
          ...(job?.state === 'open' && {
            message: t('applications.applicants.emptyHint'),
            action: {
              label: t('jobs.mine.consultant'),
              onPress: () => navigation.navigate('ConsultantRequests', { jobId }),
            },
          }),
        }}
      />
    </Screen>
  );
}
