import type { ReactElement } from 'react';
import { ColleagueCard } from '@/components/institutions/ColleagueCard';
import { InviteButton } from '@/components/institutions/InviteButton';
import { UnusedInvites } from '@/components/institutions/UnusedInvites';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { membershipChanged } from '@/lib/features/institutions/membership';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';

export function ColleaguesScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: userId, membership } = useMe();
  const colleagues = usePagedQuery('GET /me/institution/members', {}, { persist: true });
  const leaving = useApiMutation('DELETE /me/institution/members/:userId', {
    onSuccess: membershipChanged,
  });
  const institution = membership?.institution;
  const isOwner = membership?.isOwner ?? false;
  const isVerified = institution?.verifyState === 'approved' && !institution.suspended;

  async function leave(): Promise<void> {
    const asOwner = colleagues.items?.length === 1 ? 'leaveAsLast' : 'leaveAsOwner';
    const confirmed = await confirm({
      title: t('institutions.colleagues.leaveTitle', { name: institution?.name }),
      message: t(`institutions.colleagues.${isOwner ? asOwner : 'leaveAsMember'}`),
      confirmLabel: t('institutions.colleagues.leave'),
      destructive: true,
    });
    if (confirmed) leaving.mutate({ params: { userId } });
  }

  return (
    <Screen
      title={t('account.colleagues')}
      subtitle={institution?.name}
      scroll={false}
      actions={
        colleagues.items && (
          <Button
            variant="ghost"
            size="small"
            label={t('institutions.colleagues.leave')}
            loading={leaving.isPending}
            onPress={leave}
          />
        )
      }
      footer={isOwner && <InviteButton disabled={!isVerified} />}
    >
      <PagedList
        query={colleagues}
        header={
          isOwner && isVerified ? (
            <UnusedInvites />
          ) : (
            <Notice
              className="mb-3"
              message={t(`institutions.colleagues.${isOwner ? 'verifyFirst' : 'ownerInvites'}`)}
            />
          )
        }
        keyOf={(colleague) => colleague.userId}
        renderItem={(colleague) => <ColleagueCard key={colleague.userId} colleague={colleague} />}
        empty={{ icon: 'people-outline', title: t('institutions.colleagues.none') }}
      />
    </Screen>
  );
}
