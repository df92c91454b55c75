import type { Report } from './schemas';

export const reportCategories = [
  'fees',
  'falseInformation',
  'harassment',
  'stolenWork',
  'other',
] as const;

export const reportStates = ['open', 'dismissed', 'actioned'] as const;
export type ReportState = (typeof reportStates)[number];

export const reportActions = [
  'dismiss',
  'takeDownJob',
  'suspendUser',
  'suspendInstitution',
] as const;
export type ReportAction = (typeof reportActions)[number];

export const staffActions = [
  'approveInstitution',
  'rejectInstitution',
  'suspendInstitution',
  'restoreInstitution',
  'suspendUser',
  'restoreUser',
  'takeDownJob',
  'dismissReport',
  'answerTicket',
  'publishItem',
  'editItem',
  'deleteItem',
  'appointConsultant',
  'issueResetLink',
  'claimRequest',
  'releaseRequest',
  'changeShortlist',
  'finishRequest',
] as const;
export type StaffAction = (typeof staffActions)[number];

/** What can be done about a report, given whom and what it names. */
export function actionsFor(
  report: Pick<Report, 'targetType' | 'user' | 'institution'>,
): ReportAction[] {
  const applies: Record<ReportAction, boolean> = {
    dismiss: true,
    takeDownJob: report.targetType === 'job',
    suspendUser: report.user !== null,
    suspendInstitution: report.institution !== null,
  };
  return reportActions.filter((action) => applies[action]);
}
