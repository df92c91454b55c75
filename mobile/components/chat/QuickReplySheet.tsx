import { quickReply } from '@art-jobs/contract/chat/schemas';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';

const schema = z.object({ reply: quickReply });

interface QuickReplySheetProps {
  /** Undefined for a new one. */
  reply: string | undefined;
  onSave: (reply: string) => Promise<void>;
  onClose: () => void;
}

export function QuickReplySheet({ reply, onSave, onClose }: QuickReplySheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    defaults: { reply: reply ?? '' },
    draft: `quickReply:${reply ?? ''}`,
    onSubmit: (value) => onSave(value.reply).then(onClose),
  });
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(reply === undefined ? 'chat.replies.add' : 'chat.replies.edit')}
      footer={<SubmitButton form={form} label={t('common.save')} className="flex-1" />}
    >
      <TextField control={form.control} name="reply" label={t('chat.replies.label')} multiline />
    </Sheet>
  );
}
