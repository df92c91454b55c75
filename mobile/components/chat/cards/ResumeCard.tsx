import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { useCard } from '@/lib/features/chat/useCard';
import { useCanRecall } from '@/lib/features/chat/useCanRecall';
import { describeSeeker } from '@/lib/features/seekers/describeSeeker';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';
import { CardContent } from './CardContent';
import { CardFrame, type MessageCardProps } from './CardFrame';

export function ResumeCard({ message, onMenu }: MessageCardProps<'resume'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { inbox } = useChatClient();
  const { data: card, error } = useCard(message);
  const seeker = card?.seeker;
  const open = (): void =>
    navigation.navigate('CandidateProfile', {
      userId: message.meta.seekerId,
      jobId: inbox.find(message.conversationId)?.jobId ?? undefined,
    });

  return (
    <CardFrame
      icon="document-text"
      title={t('chat.resume.title')}
      onMenu={useCanRecall(message) ? onMenu : undefined}
      actions={[seeker !== null && [{ label: t('chat.resume.open'), onPress: open }]]}
    >
      {seeker === null ? (
        <Text tone="muted">{t('chat.resume.unavailable')}</Text>
      ) : (
        <CardContent error={error}>
          {seeker && (
            <View className="flex-row items-center gap-3">
              <Avatar name={seeker.displayName} url={seeker.avatarUrl} />
              <View className="flex-1 gap-0.5">
                <Text variant="subheading" numberOfLines={1}>
                  {seeker.displayName}
                </Text>
                <Text variant="caption" tone="muted">
                  {describeSeeker(seeker)}
                </Text>
                <Text variant="tag" tone="link">
                  {t('seekers.expects', { range: formatSalary(seeker) })}
                </Text>
              </View>
            </View>
          )}
        </CardContent>
      )}
    </CardFrame>
  );
}
