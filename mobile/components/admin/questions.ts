import type { Report } from '@art-jobs/contract/moderation/schemas';
import type { Question } from '@/components/ui/dialogs';
import { t } from '@/lib/i18n';

export function suspensionQuestion(kind: 'users' | 'institutions', name = ''): Question {
  return {
    title: t('admin.suspendTitle', { name }),
    message: t(`admin.suspendMessage.${kind}`),
    confirmLabel: t('admin.suspend'),
    destructive: true,
  };
}

/** Names whom a decision on a report hits, and how. */
export function sanctionQuestion(
  report: Report,
  action: Exclude<Report['action'], 'dismiss' | null>,
): Question {
  if (action === 'suspendUser') return suspensionQuestion('users', report.user?.name);
  if (action === 'suspendInstitution') {
    return suspensionQuestion('institutions', report.institution?.name);
  }
  return {
    title: t('admin.reports.takeDownTitle'),
    message: t('admin.reports.takeDownMessage'),
    confirmLabel: t('admin.reports.action.takeDownJob'),
    destructive: true,
  };
}
