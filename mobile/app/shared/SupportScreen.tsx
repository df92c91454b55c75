import { newTicket } from '@art-jobs/contract/support/schemas';
import type { ReactElement } from 'react';
import { TicketCard } from '@/components/support/TicketCard';
import { Card } from '@/components/ui/Card';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { api } from '@/lib/api/api';
import { invalidate } from '@/lib/api/queryClient';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/stores/toast';

function TicketForm(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: newTicket,
    defaults: { body: '' },
    draft: 'ticket',
    async onSubmit(body): Promise<void> {
      await api('POST /tickets', { body });
      form.discardDraft();
      toast(t('support.sent'));
      void invalidate('GET /tickets');
    },
  });
  return (
    <Card className="mb-3 gap-3">
      <DraftNotice form={form} />
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('support.message')}
        hint={t('support.messageHint')}
      />
      <SubmitButton form={form} label={t('support.send')} />
    </Card>
  );
}

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const tickets = usePagedQuery('GET /tickets', {}, { persist: true });
  return (
    <Screen scroll={false} title={t('support.title')}>
      <PagedList
        query={tickets}
        header={<TicketForm />}
        keyOf={(ticket) => ticket.id}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        empty={{ icon: 'headset-outline', title: t('support.empty') }}
      />
    </Screen>
  );
}
