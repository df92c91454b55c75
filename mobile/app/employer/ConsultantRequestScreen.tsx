import { isLiveRequest } from '@art-jobs/contract/consultants/states';
import type { ReactElement } from 'react';
import { RequestCard } from '@/components/consultants/RequestCard';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRequest } from '@/lib/features/consultants/useRequest';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function ConsultantRequestScreen({
  navigation,
  route,
}: ScreenProps<'ConsultantRequest'>): ReactElement {
  const { t } = useTranslation();
  const { query, change, isChanging } = useRequest(route.params.requestId);

  async function cancel(): Promise<void> {
    const confirmed = await confirm({
      title: t('consultants.cancelTitle'),
      message: t('consultants.cancelMessage'),
      confirmLabel: t('consultants.cancel'),
      cancelLabel: t('consultants.keep'),
      destructive: true,
    });
    if (confirmed) change({ state: 'cancelled' });
  }

  return (
    <Screen
      title={t('consultants.request')}
      footer={
        query.data &&
        isLiveRequest(query.data.state) && (
          <Button
            variant="outline"
            label={t('consultants.cancel')}
            loading={isChanging}
            className="flex-1"
            onPress={cancel}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ seekers, ...request }) => (
          <>
            <RequestCard request={request} />
            <Section title={t('consultants.shortlist', { number: seekers.length })}>
              <Text tone="muted">
                {request.state === 'done' && seekers.length === 0
                  ? t('consultants.emptyShortlist')
                  : t(`consultants.next.${request.state}`)}
              </Text>
              {seekers.map((seeker) => (
                <SeekerCard
                  key={seeker.userId}
                  seeker={seeker}
                  onPress={() =>
                    navigation.navigate('CandidateProfile', {
                      userId: seeker.userId,
                      jobId: request.jobId,
                    })
                  }
                />
              ))}
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
