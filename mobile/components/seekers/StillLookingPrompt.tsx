import { daysLeftInLists } from '@art-jobs/contract/seekers/rules';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useTranslation } from '@/lib/i18n';
import { refreshMe } from '@/lib/session/profile';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';

/** Nothing, unless she is about to drop out of the employers' daily lists, or has. */
export function StillLookingPrompt({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { seeker } = useMe();
  const renew = useApiMutation('POST /me/seeker/still-looking', {
    onSuccess: () => refreshMe().then(() => toast(t('seekers.renewed'))),
  });
  const count = seeker && daysLeftInLists(seeker, new Date());
  if (count === null) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      className={className}
      message={count === 0 ? t('seekers.droppedOut') : t('seekers.dropsOut', { count })}
      action={{ label: t('seekers.stillLooking'), onPress: () => renew.mutate({}) }}
    />
  );
}
