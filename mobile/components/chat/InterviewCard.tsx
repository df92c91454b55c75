import type { Interview } from '@art-jobs/contract/chat/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { addToCalendar } from '@/lib/features/chat/messageActions';
import { peerAffiliation, peerName } from '@/lib/features/chat/wording';
import { useTranslation } from '@/lib/i18n';
import { Appointment } from './cards/Appointment';

export function InterviewCard({ interview }: { interview: Interview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, conversationId, at, place, state, peer, job } = interview;
  const name = peerName(interview);
  return (
    <Card className="gap-3">
      <Appointment at={at} place={place} state={state} />
      <Divider />
      <View className="flex-row items-center gap-3">
        <Avatar name={name} url={peer.avatarUrl} size={40} />
        <View className="flex-1">
          <Text variant="label">{[name, job?.title].filter(Boolean).join(' · ')}</Text>
          {interview.side === 'seeker' && (
            <Text variant="caption" tone="muted">
              {peerAffiliation(interview)}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {state === 'accepted' && (
          <Button
            variant="outline"
            size="small"
            label={t('chat.invite.calendar')}
            onPress={() => addToCalendar(id)}
            className="grow"
          />
        )}
        <Button
          variant="secondary"
          size="small"
          label={t('chat.interviews.openChat')}
          onPress={() => navigation.navigate('Conversation', { conversationId })}
          className="grow"
        />
      </View>
    </Card>
  );
}
