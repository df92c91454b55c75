import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { VerificationForm } from '@/components/institutions/VerificationForm';
import { VerificationStatus } from '@/components/institutions/VerificationStatus';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOwnInstitution } from '@/lib/features/institutions/useOwnInstitution';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';

function Submitted({ isOwner }: { isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const query = useOwnInstitution();
  const [isEditing, setEditing] = useState(false);
  const institution = query.data;

  if (institution && isEditing) {
    return <VerificationForm institution={institution} onClose={() => setEditing(false)} />;
  }

  const isRejected = institution?.submission.state === 'rejected';
  const action = institution?.suspended
    ? { label: t('institutions.contactSupport'), onPress: () => navigate('Support') }
    : isOwner && {
        label: t(isRejected ? 'institutions.resubmit' : 'institutions.edit'),
        onPress: () => setEditing(true),
      };
  return (
    <Screen
      title={t('account.verification')}
      footer={
        institution &&
        action && (
          <Button variant={isRejected ? 'primary' : 'secondary'} className="flex-1" {...action} />
        )
      }
    >
      <QueryState query={query}>{(own) => <VerificationStatus institution={own} />}</QueryState>
      {institution && !isOwner && <Text tone="muted">{t('institutions.ownerEdits')}</Text>}
    </Screen>
  );
}

/** A new employer's home, and afterwards the institution's standing. */
export function VerificationScreen(): ReactElement {
  const { membership } = useMe();
  return membership ? <Submitted isOwner={membership.isOwner} /> : <VerificationForm />;
}
