import type { Evidence, Report } from '@art-jobs/contract/moderation/schemas';
import { actionsFor } from '@art-jobs/contract/moderation/vocabulary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { chooseAction, confirm } from '@/components/ui/dialogs';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { formatAgo } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { sanctionQuestion } from './questions';

const actionIcons = {
  dismiss: 'close-circle-outline',
  takeDownJob: 'eye-off-outline',
  suspendUser: 'person-remove-outline',
  suspendInstitution: 'ban-outline',
} as const;

function EvidenceText({
  evidence: { job, messages },
}: {
  evidence: Evidence;
}): ReactElement | null {
  const { t } = useTranslation();
  const lines = job
    ? [job.title, job.description, job.requirements]
    : messages?.map(({ byReporter, type, body }) => {
        const speaker = t(byReporter ? 'admin.reports.reporter' : 'admin.reports.reported');
        return `${speaker}: ${type === 'text' ? body : t(`admin.reports.messageType.${type}`)}`;
      });
  if (!lines?.length) return null;
  // Each line has its own box, so a message cannot pass itself off as two.
  return (
    <View className="gap-1">
      {lines.filter(Boolean).map((line, place) => (
        <Text key={place} selectable className="rounded-lg bg-sunken px-3 py-1.5">
          {line}
        </Text>
      ))}
    </View>
  );
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const resolve = useApiMutation('POST /admin/reports/:id/resolve', {
    invalidates: ['GET /admin/reports'],
  });
  const { id, targetType, targetId } = report;
  const title = [
    t(`admin.reports.target.${targetType}`),
    report.user?.name,
    report.institution?.name,
  ]
    .filter(Boolean)
    .join(' · ');

  async function decide(): Promise<void> {
    const options = actionsFor(report).map((value) => ({
      value,
      icon: actionIcons[value],
      label: t(`admin.reports.action.${value}`),
      destructive: value !== 'dismiss',
    }));
    const action = await chooseAction(title, options);
    if (!action || (action !== 'dismiss' && !(await confirm(sanctionQuestion(report, action)))))
      return;
    resolve.mutate({ params: { id }, body: { action } });
  }

  const view = (): void =>
    targetType === 'job'
      ? navigate('JobDetail', { jobId: targetId })
      : navigate('CandidateProfile', { userId: targetId });

  return (
    <Card className="gap-2">
      <Text variant="subheading">{title}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge tone="warning" label={t(`moderation.category.${report.category}`)} />
        <Text variant="caption" tone="muted" className="shrink">
          {`${t('admin.reports.by', { name: report.reporter.name })} · ${formatAgo(report.createdAt)}`}
        </Text>
      </View>
      {report.reason ? <Text selectable>{report.reason}</Text> : null}
      <EvidenceText evidence={report.evidence} />
      {report.action ? (
        <Badge className="self-start" label={t(`admin.reports.action.${report.action}`)} />
      ) : (
        <View className="flex-row justify-end gap-2">
          {targetType !== 'conversation' && (
            <Button size="small" variant="outline" label={t('admin.reports.view')} onPress={view} />
          )}
          <Button
            size="small"
            label={t('admin.reports.decide')}
            loading={resolve.isPending}
            onPress={decide}
          />
        </View>
      )}
    </Card>
  );
}
