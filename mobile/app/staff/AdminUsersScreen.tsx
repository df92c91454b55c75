import type { ManagedUser } from '@art-jobs/contract/moderation/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueueScreen } from '@/components/admin/QueueScreen';
import { SuspendButton } from '@/components/admin/SuspendButton';
import { usePasswordLinkDialog } from '@/components/admin/usePasswordLinkDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { formatDate } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { useDebounced } from '@/lib/useDebounced';
import type { ScreenProps } from '../routes';

const groups = ['consultants', 'suspended'] as const;

function UserCard({ user }: { user: ManagedUser }): ReactElement {
  const { t } = useTranslation();
  const showLink = usePasswordLinkDialog();
  const issue = useApiMutation('POST /admin/users/:id/reset-link', { onSuccess: showLink });
  const name = user.displayName || t(`role.${user.role}`);
  return (
    <Card className="gap-1">
      <Text variant="subheading">{name}</Text>
      <Text tone="muted">
        {[t(`role.${user.role}`), user.email, formatDate(user.createdAt)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <View className="mt-1 flex-row flex-wrap justify-end gap-2">
        <Button
          size="small"
          variant="outline"
          label={t('admin.users.resetLink')}
          loading={issue.isPending}
          onPress={() => issue.mutate({ params: { id: user.id } })}
        />
        <SuspendButton kind="users" target={{ ...user, name }} />
      </View>
    </Card>
  );
}

export function AdminUsersScreen({ navigation }: ScreenProps<'AdminUsers'>): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<(typeof groups)[number]>('consultants');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed);
  const options = groups.map((value) => ({ value, label: t(`admin.users.group.${value}`) }));
  return (
    <QueueScreen
      title={t('admin.section.AdminUsers')}
      query={usePagedQuery('GET /admin/users', { query: { group, q } }, { persist: !q })}
      renderItem={(user) => <UserCard user={user} />}
      actions={
        <IconButton
          icon="person-add-outline"
          label={t('admin.users.appoint')}
          onPress={() => navigation.navigate('AdminNewConsultant')}
        />
      }
      toolbar={
        <>
          <SearchBar value={typed} onChangeText={setTyped} placeholder={t('admin.users.search')} />
          {!typed && <SegmentedTabs options={options} value={group} onChange={setGroup} />}
        </>
      }
    />
  );
}
