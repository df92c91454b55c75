import { contactFields, type MessageOf } from '@art-jobs/contract/chat/messages';
import type { ContactKind } from '@art-jobs/contract/chat/vocabulary';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { respond } from '@/lib/features/chat/messageActions';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { useDraft } from '@/stores/drafts';
import { useMe } from '@/stores/session';
import type { ChatSheetProps } from './openSheet';

interface ContactSheetProps extends ChatSheetProps {
  kind: ContactKind;
  /** The other side's request, when this answers one. */
  request?: MessageOf<'contact'>;
}

export function ContactSheet({
  conversation,
  kind,
  request,
  onClose,
}: ContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const client = useChatClient();
  const { phone } = useMe();
  const [lastShared, setLastShared] = useDraft(
    `ownContact:${kind}`,
    (kind === 'phone' && phone) || '',
  );

  const form = useSchemaForm({
    schema: z.object({ value: contactFields[kind] }),
    defaults: { value: lastShared },
    draft: `contact:${kind}`,
    async onSubmit({ value }) {
      if (request) await respond(client, request, { answer: 'accept', value });
      else void client.outbox.add(conversation.id, { type: 'contact', meta: { kind, value } });
      setLastShared(value);
      onClose();
    },
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(`chat.contact.title.${kind}`)}
      footer={
        <SubmitButton
          form={form}
          label={t(request ? 'chat.contact.share' : 'chat.contact.request')}
          className="flex-1"
        />
      }
    >
      <TextField
        control={form.control}
        name="value"
        label={t(`chat.contact.own.${kind}`)}
        hint={t(request ? 'chat.contact.asked' : 'chat.contact.hint')}
        inputMode={kind === 'phone' ? 'tel' : 'text'}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
