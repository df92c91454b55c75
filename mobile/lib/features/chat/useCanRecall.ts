import type { Message } from '@art-jobs/contract/chat/messages';
import { recallRefusal } from '@art-jobs/contract/chat/rules';
import { limits } from '@art-jobs/contract/limits';
import { addSeconds } from 'date-fns/addSeconds';
import { useMe } from '@/stores/session';
import { useNow } from './useNow';

export function useCanRecall(message: Message): boolean {
  const now = useNow(addSeconds(message.sentAt, limits.recallSeconds).toISOString());
  return recallRefusal(message, useMe().id, now) === null;
}
