import type { Applicant } from '@art-jobs/contract/applications/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { ActionCard } from '@/components/jobs/ActionCard';
import { SeekerSummary } from '@/components/seekers/SeekerCard';
import { ScorePill } from '@/components/ui/Score';
import { Text } from '@/components/ui/Text';
import { formatAgo } from '@/lib/format/time';
import { ApplicationBadge } from './ApplicationBadge';
import { ChatButton, DecideButton } from './ApplicationButtons';

/** An application in a job's list. */
export function ApplicantCard({ application }: { application: Applicant }): ReactElement {
  const { navigate } = useAppNavigation();
  const { id, seeker, match, state, createdAt, conversationId, seekerId, jobId } = application;
  const small = { variant: 'ghost', size: 'small' } as const;
  return (
    <ActionCard
      onPress={() => navigate('ApplicationDetail', { applicationId: id })}
      actions={
        <>
          <DecideButton {...small} application={application} />
          <ChatButton {...small} conversationId={conversationId} target={{ seekerId, jobId }} />
        </>
      }
    >
      <SeekerSummary seeker={seeker} badge={<ScorePill score={match.score} />} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <ApplicationBadge state={state} side="employer" />
        <Text variant="caption" tone="muted">
          {formatAgo(createdAt)}
        </Text>
      </View>
    </ActionCard>
  );
}
