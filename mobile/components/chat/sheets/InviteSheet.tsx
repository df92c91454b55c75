import type { MessageOf } from '@art-jobs/contract/chat/messages';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { inviteForm, suggestedTimes } from '@/lib/features/chat/inviteForm';
import { formatDay, formatTime } from '@/lib/format/time';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { useDraft } from '@/stores/drafts';
import type { ChatSheetProps } from './openSheet';

interface InviteSheetProps extends ChatSheetProps {
  replaces?: MessageOf<'invite'>;
}

export function InviteSheet({ conversation, replaces, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useChatClient();
  const [times] = useState(() => suggestedTimes(new Date()));
  const [lastPlace, setLastPlace] = useDraft('interviewPlace', '');

  const form = useSchemaForm({
    schema: inviteForm,
    defaults: { at: replaces?.meta.at ?? '', place: replaces?.meta.place ?? lastPlace },
    draft: `invite:${replaces?.id ?? conversation.id}`,
    onSubmit(details) {
      void outbox.add(conversation.id, {
        type: 'invite',
        meta: { ...details, replaces: replaces?.id },
      });
      setLastPlace(details.place);
      onClose();
    },
  });
  const at = useWatch({ control: form.control, name: 'at' });

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(replaces ? 'chat.invite.reschedule' : 'chat.invite.formTitle')}
      footer={<SubmitButton form={form} label={t('chat.invite.send')} className="flex-1" />}
    >
      <View className="gap-1">
        <DateTimeField
          control={form.control}
          name="at"
          mode="datetime"
          label={t('chat.invite.at')}
        />
        <ChoiceChips
          label={t('chat.invite.suggestions')}
          options={times.map((value) => ({
            value,
            label: `${formatDay(value)} ${formatTime(value)}`,
          }))}
          value={at}
          onChange={(value) => form.setValue('at', value)}
        />
      </View>
      <TextField
        control={form.control}
        name="place"
        label={t('chat.invite.place')}
        hint={t('chat.invite.placeHint')}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
