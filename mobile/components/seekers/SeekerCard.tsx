import type { SeekerCard as Seeker } from '@art-jobs/contract/seekers/profile';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeSeeker } from '@/lib/features/seekers/describeSeeker';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';

interface SeekerSummaryProps {
  seeker: Seeker;
  /** At the top right, such as a score or a state. */
  badge?: ReactNode;
}

export function SeekerTerms({ seeker }: { seeker: Seeker }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="label" tone="link">
        {t('seekers.expects', { range: formatSalary(seeker) })}
      </Text>
      <Badge
        label={t(`seekerStatus.${seeker.status}`)}
        tone={seeker.status === 'looking' ? 'success' : 'neutral'}
      />
    </View>
  );
}

/** Who she is and what she expects, with no frame around it. */
export function SeekerSummary({ seeker, badge }: SeekerSummaryProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={seeker.displayName} url={seeker.avatarUrl} size={48} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading" numberOfLines={1} className="shrink">
              {seeker.displayName}
            </Text>
            {badge}
          </View>
          <Text tone="muted">{describeSeeker(seeker)}</Text>
        </View>
      </View>
      <SeekerTerms seeker={seeker} />
    </View>
  );
}

interface SeekerCardProps extends SeekerSummaryProps {
  /** Makes the card one button, so `badge` and `children` must then hold no control. */
  onPress?: () => void;
  children?: ReactNode;
}

export function SeekerCard({ onPress, children, ...summary }: SeekerCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="gap-2">
      <SeekerSummary {...summary} />
      {children}
    </Card>
  );
}
