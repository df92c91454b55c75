import type { MessageOf } from '@art-jobs/contract/chat/messages';
import type { Conversation } from '@art-jobs/contract/chat/schemas';
import type { ContactKind } from '@art-jobs/contract/chat/vocabulary';
import { createContext, use } from 'react';

export type ChatSheet =
  | { name: 'replies' | 'job' | 'decline' }
  | { name: 'invite'; replaces?: MessageOf<'invite'> }
  | { name: 'contact'; kind: ContactKind; request?: MessageOf<'contact'> };

export interface ChatSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export const OpenSheetContext = createContext<(sheet: ChatSheet) => void>(() => undefined);

/** The screen holds the sheets, since the row that opened one may scroll away while it is up. */
export function useOpenSheet(): (sheet: ChatSheet) => void {
  return use(OpenSheetContext);
}
