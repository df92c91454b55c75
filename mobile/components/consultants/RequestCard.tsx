import type { ConsultantRequest } from '@art-jobs/contract/consultants/schemas';
import type { RequestState } from '@art-jobs/contract/consultants/states';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Salary } from '@/components/jobs/Salary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { formatCity } from '@/lib/format/city';
import { formatAgo } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

const stateTones: Record<RequestState, Tone> = {
  open: 'warning',
  inProgress: 'primary',
  done: 'success',
  cancelled: 'neutral',
};

interface RequestCardProps {
  request: ConsultantRequest;
  /** Names the institution, in place of the consultant. */
  forStaff?: boolean;
  /** Makes it a list's short card. */
  onPress?: () => void;
}

export function RequestCard({ request, forStaff, onPress }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { job, state, note, shortlist, consultantName } = request;
  const facts = [
    forStaff && request.institutionName,
    t(`discipline.${job.discipline}`),
    formatCity(job.city),
  ];
  const progress = [
    formatAgo(request.createdAt),
    !forStaff && consultantName && t('consultants.consultant', { name: consultantName }),
    onPress && shortlist.length > 0 && t('consultants.shortlist', { number: shortlist.length }),
  ];
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-start justify-between gap-2">
          <Text variant="heading" className="flex-1">
            {job.title}
          </Text>
          <Badge tone={stateTones[state]} label={t(`consultants.state.${state}`)} />
        </View>
        <Salary range={job} />
        <Text tone="muted">{facts.filter(Boolean).join(' · ')}</Text>
        {onPress && note ? <Text numberOfLines={2}>{note}</Text> : null}
        <Text variant="caption" tone="muted">
          {progress.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {!onPress && note ? (
        <FactRow icon="chatbox-outline" label={t('consultants.note')} value={note} />
      ) : null}
      {!onPress && forStaff && job.requirements ? (
        <FactRow
          icon="list-outline"
          label={t('consultants.requirements')}
          value={job.requirements}
        />
      ) : null}
    </Card>
  );
}
