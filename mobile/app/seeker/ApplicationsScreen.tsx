import type { ApplicationState } from '@art-jobs/contract/vocabulary';
import { useState, type ReactElement } from 'react';
import { ApplicationList } from '@/components/applications/ApplicationList';
import { SentApplicationCard } from '@/components/applications/SentApplicationCard';
import { StateFilter } from '@/components/applications/StateFilter';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import { openTab } from '../navigation/navigationRef';

export function ApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<ApplicationState>();
  const applications = usePagedQuery(
    'GET /me/applications',
    { query: { state } },
    { persist: true },
  );
  return (
    <Screen
      scroll={false}
      title={t('applications.title')}
      toolbar={<StateFilter side="seeker" value={state} onChange={setState} />}
    >
      <ApplicationList
        query={applications}
        state={state}
        onShowAll={() => setState(undefined)}
        renderItem={(application) => <SentApplicationCard application={application} />}
        empty={{
          icon: 'paper-plane-outline',
          title: t('applications.empty'),
          message: t('applications.emptyHint'),
          action: { label: t('jobs.saved.browse'), onPress: () => openTab('Jobs') },
        }}
      />
    </Screen>
  );
}
