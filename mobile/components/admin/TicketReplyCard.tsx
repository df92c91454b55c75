import { ticketReply, type QueuedTicket } from '@art-jobs/contract/support/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api/api';
import { invalidate } from '@/lib/api/queryClient';
import { formatAgo } from '@/lib/format/time';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/stores/toast';

export function TicketReplyCard({ ticket }: { ticket: QueuedTicket }): ReactElement {
  const { t } = useTranslation();
  const { id, author } = ticket;
  const form = useSchemaForm({
    schema: ticketReply,
    defaults: { reply: ticket.reply ?? '' },
    draft: `reply:${id}`,
    async onSubmit(body) {
      await api('POST /admin/tickets/:id/reply', { params: { id }, body });
      toast(t('common.saved'));
      await invalidate('GET /admin/tickets');
    },
  });

  return (
    <Card className="gap-3">
      <Text variant="caption" tone="muted">
        {[author.displayName, t(`role.${author.role}`), formatAgo(ticket.createdAt)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Text variant="prose" selectable>
        {ticket.body}
      </Text>
      {ticket.state === 'closed' ? (
        <Text tone="muted">{ticket.reply}</Text>
      ) : (
        <>
          <TextField
            multiline
            control={form.control}
            name="reply"
            label={t('admin.tickets.reply')}
          />
          <SubmitButton form={form} label={t('admin.tickets.send')} className="self-end" />
        </>
      )}
    </Card>
  );
}
