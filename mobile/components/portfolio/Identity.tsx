import type { Portfolio, SharedPortfolio } from '@art-jobs/contract/seekers/portfolio';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { describeSeeker } from '@/lib/features/seekers/describeSeeker';

interface IdentityProps {
  portfolio: Portfolio | SharedPortfolio;
  trailing?: ReactNode;
}

export function Identity({ portfolio, trailing }: IdentityProps): ReactElement {
  const { displayName, avatarUrl } = portfolio;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={displayName} url={avatarUrl} size={64} />
      <View className="flex-1">
        <Text variant="title">{displayName}</Text>
        <Text tone="muted">{describeSeeker(portfolio)}</Text>
      </View>
      {trailing}
    </View>
  );
}
