import type { ReactElement } from 'react';
import { z } from 'zod';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { api } from '@/lib/api/api';
import { showApplicationChange } from '@/lib/features/applications/applicationCache';
import { canDecide } from '@/lib/features/applications/useMoveApplication';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { messageText } from '@/lib/features/chat/messageText';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import type { ChatSheetProps } from './openSheet';

const schema = z.object({ body: messageText });

export function DeclineSheet({ conversation, onClose }: ChatSheetProps): ReactElement {
  const { t } = useTranslation();
  const client = useChatClient();
  const { id, side, application } = conversation;
  const rejected =
    side === 'employer' && application && canDecide(application.state) && application;

  const form = useSchemaForm({
    schema,
    defaults: { body: t(`chat.decline.${side}`) as string },
    draft: `decline:${id}`,
    async onSubmit({ body }) {
      if (rejected) {
        const change = { params: { id: rejected.id }, body: { state: 'rejected' } } as const;
        showApplicationChange(await api('PATCH /applications/:id', change));
        client.sync.refresh(id);
      }
      void client.outbox.add(id, { type: 'text', body });
      onClose();
    },
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('chat.decline.title')}
      footer={<SubmitButton form={form} label={t('chat.decline.send')} className="flex-1" />}
    >
      <TextField control={form.control} name="body" label={t('chat.decline.label')} multiline />
      {rejected ? <Notice tone="warning" message={t('chat.decline.rejects')} /> : null}
    </Sheet>
  );
}
