import type { Ticket } from '@art-jobs/contract/support/schemas';
import { ticketStates } from '@art-jobs/contract/support/states';
import { useState, type ReactElement } from 'react';
import { QueueScreen } from '@/components/admin/QueueScreen';
import { TicketReplyCard } from '@/components/admin/TicketReplyCard';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';

export function AdminTicketsScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<Ticket['state']>('open');
  const states = ticketStates.map((value) => ({ value, label: t(`support.state.${value}`) }));
  return (
    <QueueScreen
      title={t('admin.section.AdminTickets')}
      query={usePagedQuery('GET /admin/tickets', { query: { state } }, { persist: true })}
      toolbar={<SegmentedTabs options={states} value={state} onChange={setState} />}
      renderItem={(ticket) => <TicketReplyCard ticket={ticket} />}
    />
  );
}
