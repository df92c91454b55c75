import type { ReactElement } from 'react';
import { QueueScreen } from '@/components/admin/QueueScreen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { formatDateTime } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

export function AdminLogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueueScreen
      title={t('admin.section.AdminLog')}
      query={usePagedQuery('GET /admin/log', {}, { persist: true })}
      renderItem={({ action, subject, actorName, createdAt }) => (
        <Card tabIndex={0}>
          <Text variant="label">
            {[t(`admin.log.${action}`), subject].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" tone="muted">
            {[actorName, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
          </Text>
        </Card>
      )}
    />
  );
}
