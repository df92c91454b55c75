import type { Side } from '@art-jobs/contract/chat/vocabulary';
import type { RouteTable } from './routeTable';

export type ChatParams = {
  Conversation: { conversationId: string };
  Interviews: undefined;
  QuickReplies: { side: Side } | undefined;
};

export const chatRoutes: RouteTable<ChatParams> = {
  Conversation: { path: 'chat/:conversationId' },
  Interviews: { path: 'interviews' },
  QuickReplies: { path: 'quick-replies' },
};
