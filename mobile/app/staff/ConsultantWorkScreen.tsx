import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RequestCard } from '@/components/consultants/RequestCard';
import { Workbench } from '@/components/consultants/Workbench';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRequest } from '@/lib/features/consultants/useRequest';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function ConsultantWorkScreen({
  navigation,
  route,
}: ScreenProps<'ConsultantWork'>): ReactElement {
  const { t } = useTranslation();
  const { query, change, isChanging } = useRequest(route.params.requestId);
  const state = query.data?.state;

  async function finish(): Promise<void> {
    const confirmed = await confirm({
      title: t('consultants.finishTitle'),
      message: t('consultants.finishMessage', { number: query.data?.shortlist.length }),
      confirmLabel: t('consultants.finish'),
      icon: 'checkmark-done',
    });
    if (confirmed) change({ state: 'done' }, () => navigation.goBack());
  }

  const claimButton = (
    <Button
      label={t('consultants.claim')}
      loading={isChanging}
      className="flex-1"
      onPress={() => change({ state: 'inProgress' })}
    />
  );
  const workButtons = (
    <>
      <Button
        variant="outline"
        label={t('consultants.release')}
        disabled={isChanging}
        onPress={() => change({ state: 'open' }, () => navigation.goBack())}
      />
      <Button
        label={t('consultants.finish')}
        disabled={isChanging}
        className="flex-1"
        onPress={finish}
      />
    </>
  );

  return (
    <Screen
      wide
      title={query.data?.job.title ?? t('consultants.request')}
      subtitle={query.data?.institutionName}
      scroll={state !== 'inProgress'}
      footer={state === 'open' ? claimButton : state === 'inProgress' && workButtons}
    >
      <QueryState query={query}>
        {(request) =>
          request.state === 'inProgress' ? (
            <Workbench request={request} change={change} isChanging={isChanging} />
          ) : (
            <View className="gap-3">
              <RequestCard forStaff request={request} />
              <Text tone="muted">
                {request.state === 'open'
                  ? t('consultants.claimHint')
                  : t('consultants.shortlist', { number: request.shortlist.length })}
              </Text>
            </View>
          )
        }
      </QueryState>
    </Screen>
  );
}
