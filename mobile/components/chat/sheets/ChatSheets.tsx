import type { Conversation } from '@art-jobs/contract/chat/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ContactSheet } from './ContactSheet';
import { DeclineSheet } from './DeclineSheet';
import { InviteSheet } from './InviteSheet';
import { JobSheet } from './JobSheet';
import { OpenSheetContext, type ChatSheet } from './openSheet';
import { RepliesSheet } from './RepliesSheet';

interface ChatSheetsProps {
  conversation: Conversation;
  children: ReactNode;
}

export function ChatSheets({ conversation, children }: ChatSheetsProps): ReactElement {
  const [sheet, setSheet] = useState<ChatSheet>();
  const props = { conversation, onClose: () => setSheet(undefined) };
  return (
    <OpenSheetContext value={setSheet}>
      {children}
      {sheet?.name === 'replies' && <RepliesSheet {...props} />}
      {sheet?.name === 'job' && <JobSheet {...props} />}
      {sheet?.name === 'decline' && <DeclineSheet {...props} />}
      {sheet?.name === 'invite' && <InviteSheet {...props} replaces={sheet.replaces} />}
      {sheet?.name === 'contact' && (
        <ContactSheet {...props} kind={sheet.kind} request={sheet.request} />
      )}
    </OpenSheetContext>
  );
}
