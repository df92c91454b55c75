import { useDraft } from '@/stores/drafts';

/** What has been typed in a conversation and not sent. */
export function useMessageDraft(conversationId: string): [string, (text: string) => void] {
  const [text, setText] = useDraft(`message:${conversationId}`, '');
  return [text, (next) => setText(next || undefined)];
}
