import type { ReactElement } from 'react';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useCanRecall } from '@/lib/features/chat/useCanRecall';
import { useCard } from '@/lib/features/chat/useCard';
import { formatCity } from '@/lib/format/city';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';
import { CardContent } from './CardContent';
import { CardFrame, type MessageCardProps } from './CardFrame';

export function JobCard({ message, onMenu }: MessageCardProps<'job'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: card, error } = useCard(message);
  const open = (): void => navigation.navigate('JobDetail', { jobId: message.meta.jobId });

  return (
    <CardFrame
      icon="briefcase"
      title={t('chat.job.title')}
      onMenu={useCanRecall(message) ? onMenu : undefined}
      actions={[[{ label: t('chat.job.open'), onPress: open }]]}
    >
      <CardContent error={error}>
        {card && (
          <>
            <Text variant="subheading">{card.job.title}</Text>
            <Text variant="subheading" tone="link">
              {formatSalary(card.job)}
            </Text>
            <Text variant="caption" tone="muted">
              {[
                card.institutionName,
                formatCity(card.job.city),
                t(`jobType.${card.job.type}`),
              ].join(' · ')}
            </Text>
            {card.job.state !== 'open' && (
              <Badge label={t('chat.jobClosed')} tone="warning" className="mt-1 self-start" />
            )}
          </>
        )}
      </CardContent>
    </CardFrame>
  );
}
