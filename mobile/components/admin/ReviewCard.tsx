import type { InstitutionUnderReview } from '@art-jobs/contract/institutions/schemas';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MediaViewer } from '@/components/media/MediaViewer';
import { Picture } from '@/components/media/Picture';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatCity } from '@/lib/format/city';
import { formatAgo } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { ReviewForm } from './ReviewForm';
import { SuspendButton } from './SuspendButton';

export function ReviewCard({ institution }: { institution: InstitutionUnderReview }): ReactElement {
  const { t } = useTranslation();
  const [isViewing, setViewing] = useState(false);
  const { submission, owner, codeHolder } = institution;
  const isApproved = institution.verifyState === 'approved';
  const disciplines = institution.disciplines.map((discipline) => t(`discipline.${discipline}`));
  const warnings = [
    !submission.checkDigitValid && t('admin.review.checkDigit'),
    codeHolder &&
      t(codeHolder.suspended ? 'admin.review.codeSuspended' : 'admin.review.codeHeld', {
        name: codeHolder.name,
      }),
    isApproved &&
      submission.state !== 'approved' &&
      t('admin.review.approvedAs', { name: institution.name, code: institution.creditCode }),
    submission.rejectReason,
  ];

  return (
    <Card className="flex-row flex-wrap gap-4">
      <Pressable
        role="button"
        aria-label={t('institutions.viewLicence')}
        className="h-52 grow basis-56 overflow-hidden rounded-xl bg-sunken active:opacity-70"
        onPress={() => setViewing(true)}
      >
        <Picture url={submission.licenceUrl} contentFit="contain" />
      </Pressable>
      <View className="shrink grow-[2] basis-56 gap-2">
        <Text variant="heading" selectable>
          {submission.name}
        </Text>
        <Text variant="subheading" selectable>
          {submission.creditCode}
        </Text>
        <Text tone="muted">{[formatCity(institution.city), ...disciplines].join(' · ')}</Text>
        <Text tone="muted">
          {[owner.displayName, owner.title, formatAgo(submission.submittedAt)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {warnings.map((warning) =>
          warning ? <Notice key={warning} tone="warning" message={warning} /> : null,
        )}
        {submission.state === 'pending' && <ReviewForm institution={institution} />}
        {isApproved && (
          <View className="items-end">
            <SuspendButton kind="institutions" target={institution} />
          </View>
        )}
      </View>
      {isViewing && (
        <MediaViewer
          items={[{ mediaUrl: submission.licenceUrl }]}
          onClose={() => setViewing(false)}
        />
      )}
    </Card>
  );
}
