import { useState, type ReactElement } from 'react';
import { NewRequestSheet } from '@/components/consultants/NewRequestSheet';
import { RequestCard } from '@/components/consultants/RequestCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function ConsultantRequestsScreen({
  navigation,
  route,
}: ScreenProps<'ConsultantRequests'>): ReactElement {
  const { t } = useTranslation();
  const jobId = route.params?.jobId;
  const requests = usePagedQuery('GET /consultant-requests', {}, { persist: true });
  const [isAsking, setAsking] = useState(false);

  function closeForm(): void {
    setAsking(false);
    navigation.setParams({ jobId: undefined });
  }

  return (
    <Screen
      title={t('consultants.requests')}
      scroll={false}
      footer={
        <Button
          icon="ribbon-outline"
          label={t('consultants.ask')}
          className="flex-1"
          onPress={() => setAsking(true)}
        />
      }
    >
      <PagedList
        query={requests}
        keyOf={({ id }) => id}
        renderItem={(request) => (
          <RequestCard
            request={request}
            onPress={() => navigation.navigate('ConsultantRequest', { requestId: request.id })}
          />
        )}
        empty={{
          icon: 'ribbon-outline',
          title: t('consultants.none'),
          message: t('consultants.noneHint'),
        }}
      />
      {(isAsking || jobId !== undefined) && <NewRequestSheet jobId={jobId} onClose={closeForm} />}
    </Screen>
  );
}
