import type { ReactElement } from 'react';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Notice } from '@/components/ui/Notice';
import { usePublishObstacle } from '@/lib/features/jobs/publishGate';
import { useTranslation } from '@/lib/i18n';

/** Says why Publish is disabled, while it is. */
export function PublishGateNotice({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const obstacle = usePublishObstacle();
  if (!obstacle) return null;
  return (
    <Notice
      tone="warning"
      icon="shield-half"
      title={t('jobs.gate.title')}
      message={t(`jobs.gate.${obstacle}`)}
      action={{ label: t('jobs.gate.view'), onPress: () => navigation.navigate('Verification') }}
      className={className}
    />
  );
}
