import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useTranslation } from '@/lib/i18n';
import { eraseSession } from '@/lib/session/lifecycle';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';
import type { ScreenProps } from '../routes';

type Consequence = 'profile' | 'applications' | 'institution' | 'chats' | 'signIn';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { seeker, membership } = useMe();
  const deletion = useApiMutation('DELETE /me', {
    onSuccess: () => eraseSession().then(() => toast(t('deletion.done'))),
  });

  async function askAndDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.intro'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) deletion.mutate({});
  }

  const row = (what: Consequence, icon: IconName): ReactElement => (
    <ListRow
      icon={icon}
      title={t(`deletion.${what}`, { name: membership?.institution.name })}
      subtitle={t(`deletion.${what}Hint`)}
    />
  );

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          loading={deletion.isPending}
          className="flex-1"
          onPress={askAndDelete}
        />
      }
    >
      <Text variant="subheading">{t('deletion.intro')}</Text>
      <ListGroup>
        {row('profile', 'person-outline')}
        {seeker && row('applications', 'paper-plane-outline')}
        {membership && row('institution', 'business-outline')}
        {row('chats', 'chatbubbles-outline')}
        {row('signIn', 'call-outline')}
      </ListGroup>
      {seeker?.visible && (
        <Notice
          message={t('deletion.hideInstead')}
          action={{ label: t('privacy.title'), onPress: () => navigation.navigate('Privacy') }}
        />
      )}
    </Screen>
  );
}
