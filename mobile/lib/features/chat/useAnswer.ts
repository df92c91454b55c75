import type { Message } from '@art-jobs/contract/chat/messages';
import { answerRefusal } from '@art-jobs/contract/chat/rules';
import type { Answer } from '@art-jobs/contract/chat/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { useMe } from '@/stores/session';
import { useChatClient } from './accountClient';
import { respond } from './messageActions';

interface Answering {
  mayAnswer: (answer: Answer) => boolean;
  answer: (answer: Answer) => void;
  isAnswering: boolean;
}

/** The answers that the reader may give to an invite or a contact request. */
export function useAnswer(message: Message, now = new Date()): Answering {
  const client = useChatClient();
  const userId = useMe().id;
  const { mutate, isPending } = useMutation({
    mutationFn: (answer: Answer) => respond(client, message, { answer }),
  });
  return {
    mayAnswer: (answer) => answerRefusal(message, userId, answer, now) === null,
    answer: mutate,
    isAnswering: isPending,
  };
}
