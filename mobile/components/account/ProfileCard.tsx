import type { Profile } from '@art-jobs/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCity } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';

const verifyTones = { pending: 'warning', approved: 'success', rejected: 'danger' } as const;

/** Who the user is in her active role. */
export function ProfileCard({ me }: { me: Profile }): ReactElement {
  const { t } = useTranslation();
  const seeker = me.role === 'seeker' ? me.seeker : null;
  const membership = me.role === 'employer' ? me.membership : null;
  const institution = membership?.institution;
  const name = me.displayName || t(`role.${me.role}`);
  const facts = seeker
    ? [t(`discipline.${seeker.discipline}`), formatCity(seeker.city)]
    : [institution?.name, membership?.title];

  return (
    <Card className="flex-row items-center gap-4">
      <Avatar name={name} url={me.avatarUrl} size={64} />
      <View className="flex-1 items-start gap-1">
        <Text variant="heading">{name}</Text>
        <Text tone="muted">{facts.join(' · ')}</Text>
        {seeker && (
          <Badge
            tone={seeker.status === 'notLooking' ? 'neutral' : 'success'}
            label={t(`seekerStatus.${seeker.status}`)}
          />
        )}
        {institution?.suspended === true && <Badge tone="danger" label={t('account.suspended')} />}
        {institution?.suspended === false && (
          <Badge
            tone={verifyTones[institution.verifyState]}
            label={t(`verifyState.${institution.verifyState}`)}
          />
        )}
      </View>
    </Card>
  );
}
