import type { Colleague } from '@art-jobs/contract/institutions/schemas';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';

export function ColleagueCard({ colleague }: { colleague: Colleague }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { userId, title, isOwner } = colleague;
  const name = colleague.displayName || title;
  const removal = useApiMutation('DELETE /me/institution/members/:userId', {
    invalidates: ['GET /me/institution/members'],
  });

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('institutions.colleagues.removeTitle', { name }),
      message: t('institutions.colleagues.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (confirmed) removal.mutate({ params: { userId } });
  }

  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={name} />}
        title={userId === me.id ? t('institutions.colleagues.you', { name }) : name}
        subtitle={title}
        trailing={
          isOwner ? (
            <Badge tone="primary" label={t('institutions.colleagues.owner')} />
          ) : (
            me.membership?.isOwner && (
              <IconButton
                icon="person-remove-outline"
                color="muted"
                label={t('institutions.colleagues.remove', { name })}
                disabled={removal.isPending}
                onPress={remove}
              />
            )
          )
        }
      />
    </Card>
  );
}
