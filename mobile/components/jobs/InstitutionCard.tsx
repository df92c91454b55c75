import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCity } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';

interface InstitutionCardProps {
  job: Pick<JobCard, 'institution' | 'verified'> & { institutionOpenJobs?: number };
  /** Leads to the institution's open jobs. */
  onPress?: () => void;
}

export function InstitutionCard({ job, onPress }: InstitutionCardProps): ReactElement {
  const { t } = useTranslation();
  const { institution, verified, institutionOpenJobs: count } = job;
  const facts = [
    formatCity(institution.city),
    ...institution.disciplines.map((discipline) => t(`discipline.${discipline}`)),
  ];
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={institution.name} shape="square" size={48} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="subheading" className="shrink">
              {institution.name}
            </Text>
            {verified && (
              <Badge tone="primary" icon="shield-checkmark" label={t('verifyState.approved')} />
            )}
          </View>
          <Text tone="muted">{facts.join(' · ')}</Text>
        </View>
      </View>
      {onPress && (
        <View className="flex-row items-center border-t border-line pt-3">
          <Text variant="label" tone="link" className="flex-1">
            {count ? t('jobs.institution.count', { count }) : t('jobs.institution.title')}
          </Text>
          <Icon name="chevron-forward" size={18} color="link" />
        </View>
      )}
    </Card>
  );
}
