import type { ChatJob, Conversation } from '@art-jobs/contract/chat/schemas';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { ApplicationBadge, applicationStateName } from '@/components/applications/ApplicationBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ScorePill } from '@/components/ui/Score';
import { Text } from '@/components/ui/Text';
import { canDecide, useMoveApplication } from '@/lib/features/applications/useMoveApplication';
import { peerName } from '@/lib/features/chat/wording';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';

interface PinnedJobProps {
  conversation: Conversation;
  job: ChatJob;
}

/** What the talk is about: the job, its salary, the score and how far the application has come. */
export function PinnedJob({ conversation, job }: PinnedJobProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { decide, isMoving } = useMoveApplication();
  const { side, score, application } = conversation;
  const state = application && <ApplicationBadge state={application.state} side={side} />;

  return (
    <View className="flex-row items-center rounded-button bg-sunken">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        className="min-h-11 flex-1 gap-0.5 px-3 py-2 active:opacity-70"
      >
        <Text variant="label" numberOfLines={1}>
          {job.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label" tone="link">
            {formatSalary(job)}
          </Text>
          {score !== null && <ScorePill score={score} />}
          {job.state !== 'open' && <Badge label={t('chat.jobClosed')} tone="warning" />}
        </View>
      </Pressable>
      {application && side === 'employer' && canDecide(application.state) ? (
        <Pressable
          role="button"
          aria-label={`${t('chat.moveApplication')}: ${applicationStateName(application.state, side)}`}
          disabled={isMoving}
          onPress={() => decide(application, peerName(conversation))}
          className="min-h-11 flex-row items-center gap-1 self-stretch border-l border-line px-2 active:opacity-70"
        >
          {state}
          <Icon name="chevron-down" size={16} />
        </Pressable>
      ) : (
        <View className="pr-3">{state}</View>
      )}
    </View>
  );
}
