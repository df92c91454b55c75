import { requestStates, type RequestState } from '@art-jobs/contract/consultants/states';
import { useState, type ReactElement } from 'react';
import { SettingsButton } from '@/components/account/SettingsButton';
import { RequestCard } from '@/components/consultants/RequestCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import { useAppNavigation } from '../navigation/navigationRef';

export function ConsultantConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [state, setState] = useState<RequestState>('open');
  const queue = usePagedQuery(
    'GET /consultant-requests/queue',
    { query: { state } },
    { persist: true },
  );

  return (
    <Screen
      wide
      title={t('consultants.console')}
      actions={<SettingsButton />}
      scroll={false}
      toolbar={
        <SegmentedTabs
          options={requestStates.map((value) => ({
            value,
            label: t(`consultants.state.${value}`),
          }))}
          value={state}
          onChange={setState}
        />
      }
    >
      <PagedList
        query={queue}
        keyOf={({ id }) => id}
        renderItem={(request) => (
          <RequestCard
            forStaff
            request={request}
            onPress={() => navigate('ConsultantWork', { requestId: request.id })}
          />
        )}
        empty={{
          icon: 'file-tray-outline',
          title: t('consultants.emptyQueue'),
          message: t('consultants.emptyQueueHint'),
        }}
      />
    </Screen>
  );
}
