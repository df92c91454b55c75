import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BlockRow } from '@/components/privacy/BlockRow';
import { EmployerPicker, type PickedEmployer } from '@/components/privacy/EmployerPicker';
import { VisibilitySwitch } from '@/components/privacy/VisibilitySwitch';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api/api';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { refreshBlocks } from '@/lib/features/seekers/blocks';
import { changeSeeker } from '@/lib/features/seekers/ownPortfolio';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const isVisible = useMe().seeker?.visible ?? false;
  const blocks = usePagedQuery('GET /me/blocks', {}, { persist: true });
  const [isPicking, setPicking] = useState(false);
  const visibility = useMutation({ mutationFn: (visible: boolean) => changeSeeker({ visible }) });
  const blocking = useMutation({
    mutationFn: ({ id, name }: PickedEmployer) =>
      id
        ? api('PUT /me/blocks/:institutionId', { params: { institutionId: id } })
        : api('POST /me/blocks', { body: { nameOrCode: name } }),
    onSuccess(_result, { id, name }) {
      // A typed name may have matched nobody, which only the list can say.
      toast(id ? t('privacy.blockedToast', { name }) : t('common.saved'));
      return refreshBlocks();
    },
  });

  const header = (
    <View className="gap-4 pb-3">
      <ListGroup>
        <VisibilitySwitch
          value={visibility.isPending ? visibility.variables : isVisible}
          onChange={(visible) => visibility.isPending || visibility.mutate(visible)}
        />
      </ListGroup>
      <Section title={t('privacy.blocked')}>
        <Text tone="muted">{t('privacy.blockedHint')}</Text>
        {blocks.items?.length ? (
          <Text variant="caption" tone="muted">
            {t('privacy.swipeHint')}
          </Text>
        ) : null}
      </Section>
    </View>
  );

  return (
    <Screen
      title={t('privacy.title')}
      scroll={false}
      footer={
        <Button
          icon="ban-outline"
          label={t('privacy.block')}
          loading={blocking.isPending}
          className="flex-1"
          onPress={() => setPicking(true)}
        />
      }
    >
      <GestureHandlerRootView>
        <PagedList
          query={blocks}
          header={header}
          keyOf={({ id }) => id}
          renderItem={(block) => <BlockRow key={block.id} block={block} />}
          empty={{
            icon: 'shield-checkmark-outline',
            title: t('privacy.noBlocks'),
            message: t('privacy.noBlocksHint'),
          }}
        />
      </GestureHandlerRootView>
      {isPicking && <EmployerPicker onPick={blocking.mutate} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
