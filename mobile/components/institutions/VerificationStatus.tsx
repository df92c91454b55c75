import type { Credentials, Institution } from '@art-jobs/contract/institutions/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { MediaViewer } from '@/components/media/MediaViewer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCity } from '@/lib/format/city';
import { formatDate } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

const looks = {
  pending: { icon: 'time-outline', tone: 'warning' },
  approved: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  suspended: { icon: 'ban-outline', tone: 'danger' },
} as const;

export function RejectionNotice({ reason }: { reason?: string | null }): ReactElement | null {
  const { t } = useTranslation();
  return reason ? <Notice tone="danger" title={t('institutions.reason')} message={reason} /> : null;
}

function CredentialsCard({
  of,
  children,
}: {
  of: Credentials;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [isViewing, setViewing] = useState(false);
  return (
    <Card className="gap-3">
      <FactRow icon="business-outline" label={t('institutions.name')} value={of.name} />
      <FactRow icon="barcode-outline" label={t('institutions.creditCode')} value={of.creditCode} />
      {children}
      <Button
        variant="outline"
        size="small"
        icon="image-outline"
        label={t('institutions.viewLicence')}
        onPress={() => setViewing(true)}
      />
      {isViewing && (
        <MediaViewer
          items={[{ mediaUrl: of.licenceUrl, caption: t('institutions.licence') }]}
          onClose={() => setViewing(false)}
        />
      )}
    </Card>
  );
}

/** Where the institution stands, and any change to it that has not been approved. */
export function VerificationStatus({ institution }: { institution: Institution }): ReactElement {
  const { t } = useTranslation();
  const { verifyState, submission, city, disciplines } = institution;
  const standing = institution.suspended ? 'suspended' : verifyState;
  return (
    <>
      <Card className="items-center gap-2">
        <IconDisc size={64} {...looks[standing]} />
        <Text role="heading" aria-level={2} variant="heading">
          {t(standing === 'suspended' ? 'institutions.suspended' : `verifyState.${standing}`)}
        </Text>
        <Text tone="muted" className="text-center">
          {t(`institutions.next.${standing}`)}
        </Text>
        {standing === 'pending' && (
          <Text variant="caption" tone="muted">
            {t('institutions.submittedOn', { date: formatDate(submission.submittedAt) })}
          </Text>
        )}
      </Card>
      <RejectionNotice reason={institution.rejectReason} />
      {verifyState === 'approved' && submission.state !== 'approved' && (
        <Section title={t(`institutions.change.${submission.state}`)}>
          <Text tone="muted">{t('institutions.change.stays')}</Text>
          <RejectionNotice reason={submission.rejectReason} />
          <CredentialsCard of={submission} />
        </Section>
      )}
      <Section title={t('institutions.aboutInstitution')}>
        <CredentialsCard of={institution}>
          <FactRow icon="location-outline" label={t('common.city')} value={formatCity(city)} />
          <FactRow
            icon="color-palette-outline"
            label={t('institutions.disciplines')}
            value={disciplines.map((name) => t(`discipline.${name}`)).join(' · ')}
          />
        </CredentialsCard>
      </Section>
    </>
  );
}
