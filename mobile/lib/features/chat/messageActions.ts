import type { Message, MessageResponse } from '@art-jobs/contract/chat/messages';
import { recallRefusal } from '@art-jobs/contract/chat/rules';
import { chooseAction } from '@/components/ui/dialogs';
import { api } from '@/lib/api/api';
import { showError } from '@/lib/api/queryClient';
import { t } from '@/lib/i18n';
import { copyText } from '@/lib/platform/clipboard';
import { haptic } from '@/lib/platform/haptics';
import { saveFile } from '@/lib/platform/saveFile';
import type { AppChatClient } from './accountClient';
import { isStored, type Row } from './rows';

type MessageRef = Pick<Message, 'id' | 'conversationId'>;

/** Answers an invite or a contact request. The event arrives by socket, or else with the fetch. */
export async function respond(
  client: AppChatClient,
  { id, conversationId }: MessageRef,
  body: MessageResponse,
): Promise<void> {
  try {
    await api('POST /messages/:id/respond', { params: { id }, body });
    haptic('success');
  } finally {
    client.sync.refresh(conversationId);
  }
}

async function recall(client: AppChatClient, { id, conversationId }: MessageRef): Promise<void> {
  await api('POST /messages/:id/recall', { params: { id } });
  client.sync.refresh(conversationId);
}

export async function addToCalendar(inviteId: string): Promise<void> {
  try {
    const text: unknown = await api('GET /messages/:id/calendar', { params: { id: inviteId } });
    await saveFile('interview.ics', 'text/calendar', String(text));
  } catch (error) {
    showError(error);
  }
}

/** Offers what can be done with the message now, if anything. */
export async function openMessageMenu(client: AppChatClient, row: Row): Promise<void> {
  const { source, isMine, delivery } = row;
  const content = isStored(source) ? source : source.content;
  const canRecall =
    isMine && isStored(source) && !recallRefusal(source, source.senderId, new Date());
  const options = [
    content.type === 'text' && {
      label: t('common.copy'),
      icon: 'copy-outline' as const,
      value: () => copyText(content.body),
    },
    canRecall && {
      label: t('chat.message.recall'),
      icon: 'arrow-undo-outline' as const,
      value: () => recall(client, source).catch(showError),
    },
    delivery === 'refused' && {
      label: t('chat.message.resend'),
      icon: 'refresh' as const,
      value: () => client.outbox.retry(source.clientId),
    },
    source.seq === undefined && {
      label: t('common.delete'),
      icon: 'trash-outline' as const,
      destructive: true,
      value: () => client.outbox.remove(source.clientId),
    },
  ];
  if (!options.some(Boolean)) return;
  haptic('tap');
  (await chooseAction<() => unknown>(t('chat.message.options'), options))?.();
}
