import type { Conversation, ConversationStart } from '@art-jobs/contract/chat/schemas';
import { useMutation } from '@tanstack/react-query';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { api } from '@/lib/api/api';
import { isApiError } from '@/lib/api/ApiError';
import { useMe } from '@/stores/session';
import { askToUnblock } from '../seekers/blocks';
import { chatClientOf } from './accountClient';

interface ChatStarter {
  /** `{ jobId }` from a seeker, `{ seekerId, jobId? }` from an employer. */
  startChat: (start: ConversationStart) => void;
  isStarting: boolean;
}

/** Opens the conversation, creating it if need be. A seeker who blocks the institution is asked first. */
export function useStartChat(): ChatStarter {
  const userId = useMe().id;
  const navigation = useAppNavigation();

  async function open(start: ConversationStart): Promise<Conversation | undefined> {
    const { sync } = chatClientOf(userId);
    try {
      return await sync.start(start);
    } catch (error) {
      if (!isApiError(error, 'chat_unblock_first') || !start.jobId) throw error;
      const { institution } = await api('GET /jobs/:id', { params: { id: start.jobId } });
      return (await askToUnblock(institution)) ? sync.start(start) : undefined;
    }
  }

  const { mutate, isPending } = useMutation({ mutationFn: open });
  return {
    isStarting: isPending,
    startChat: (start) =>
      mutate(start, {
        onSuccess(opened) {
          if (opened) navigation.navigate('Conversation', { conversationId: opened.id });
        },
      }),
  };
}
