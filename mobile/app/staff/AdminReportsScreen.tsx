import { reportStates, type ReportState } from '@art-jobs/contract/moderation/vocabulary';
import { useState, type ReactElement } from 'react';
import { QueueScreen } from '@/components/admin/QueueScreen';
import { ReportCard } from '@/components/admin/ReportCard';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';

export function AdminReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<ReportState>('open');
  // Not kept for offline use, since reports quote other people's chats.
  const reports = usePagedQuery('GET /admin/reports', { query: { state } });
  const states = reportStates.map((value) => ({ value, label: t(`admin.reports.state.${value}`) }));
  return (
    <QueueScreen
      title={t('admin.section.AdminReports')}
      query={reports}
      toolbar={<SegmentedTabs options={states} value={state} onChange={setState} />}
      renderItem={(report) => <ReportCard report={report} />}
    />
  );
}
